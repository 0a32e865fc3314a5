import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import RecordHeader from '@/components/base/RecordHeader'
import type { ItemProps } from '@/components/layout/RecordList'
import { useAccount } from '@/context/AccountContext'
import { translate } from '@/lang/translate'
import type { Inspection } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatDateTime } from '@/utils/dates'

const InspectionCard = ({ item: inspection }: ItemProps<Inspection>) => {
  const navigation = useNavigation<Navigation>()
  const isAgent = useAccount().role === 'agent'
  return (
    <Card onPress={() => navigation.navigate('Inspection', { inspectionId: inspection.id })}>
      <RecordHeader
        title={inspection.vehicle_name}
        subtitle={isAgent ? formatName(inspection.buyer_name) : inspection.company_name}
        status={inspection.status}
      />
      <FactRow label={translate('DATE_AND_TIME')} value={formatDateTime(inspection.scheduled_at)} />
    </Card>
  )
}

export default InspectionCard
