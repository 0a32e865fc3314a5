import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import Banner from '@/components/feedback/Banner'
import type { ItemProps } from '@/components/layout/RecordList'
import { useAccount } from '@/context/AccountContext'
import VerificationActions from '@/screens/reviewer/VerificationActions'
import type { Dealer } from '@/types/api.generated'

const DealerCard = ({ item: dealer }: ItemProps<Dealer>) => {
  const isReviewer = useAccount().role === 'reviewer'
  return (
    <Card>
      <RecordHeader
        title={dealer.name}
        subtitle={isReviewer ? dealer.company_name : null}
        status={dealer.status}
      />
      <Banner tone="danger" text={dealer.status_reason} />
      {isReviewer && <VerificationActions kind="dealers" business={dealer} />}
    </Card>
  )
}

export default DealerCard
