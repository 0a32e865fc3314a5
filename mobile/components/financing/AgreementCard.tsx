import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import RecordHeader from '@/components/base/RecordHeader'
import type { ItemProps } from '@/components/layout/RecordList'
import { useAccount } from '@/context/AccountContext'
import { translate } from '@/lang/translate'
import type { Agreement } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatDate, formatDaysLate } from '@/utils/dates'
import { formatUgx } from '@/utils/numbers'

const AgreementCard = ({ item: agreement }: ItemProps<Agreement>) => {
  const navigation = useNavigation<Navigation>()
  const isAgent = useAccount().role === 'agent'
  return (
    <Card onPress={() => navigation.navigate('Agreement', { agreementId: agreement.id })}>
      <RecordHeader
        title={isAgent ? formatName(agreement.buyer_name) : agreement.vehicle_name}
        subtitle={`${agreement.reference} · ${isAgent ? agreement.vehicle_name : agreement.company_name}`}
        status={agreement.status}
      />
      <FactRow label={translate('OUTSTANDING')} value={formatUgx(agreement.outstanding_ugx)} />
      {agreement.arrears_ugx > 0 && (
        <FactRow
          label={formatDaysLate(agreement.days_overdue)}
          value={formatUgx(agreement.arrears_ugx)}
          color="danger"
        />
      )}
      {agreement.arrears_ugx === 0 && agreement.next_due_date !== null && (
        <FactRow
          label={translate('NEXT_DUE_ON', { date: formatDate(agreement.next_due_date) })}
          value={formatUgx(agreement.next_due_ugx)}
        />
      )}
    </Card>
  )
}

export default AgreementCard
