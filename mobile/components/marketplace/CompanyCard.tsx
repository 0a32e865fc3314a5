import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import type { ItemProps } from '@/components/layout/RecordList'
import type { Company } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'

const CompanyCard = ({ item: company }: ItemProps<Company>) => {
  const navigation = useNavigation<Navigation>()
  return (
    <Card onPress={() => navigation.navigate('Company', { companyId: company.id })}>
      <RecordHeader title={company.name} subtitle={company.address} status={company.status} />
    </Card>
  )
}

export default CompanyCard
