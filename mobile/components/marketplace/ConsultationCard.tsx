import { useNavigation } from '@react-navigation/native'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import type { ItemProps } from '@/components/layout/RecordList'
import { useAccount } from '@/context/AccountContext'
import { translate } from '@/lang/translate'
import type { Consultation } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatDateTime } from '@/utils/dates'

const ConsultationCard = ({ item: consultation }: ItemProps<Consultation>) => {
  const navigation = useNavigation<Navigation>()
  const isAgent = useAccount().role === 'agent'
  return (
    <Card onPress={() => navigation.navigate('Consultation', { consultationId: consultation.id })}>
      <RecordHeader
        title={consultation.vehicle_name ?? translate('GENERAL_ADVICE')}
        subtitle={isAgent ? formatName(consultation.buyer_name) : consultation.company_name}
        status={isAgent && consultation.needs_reply ? 'needs_reply' : consultation.status}
      />
      <AppText numberOfLines={2}>
        {isAgent ? consultation.message : consultation.reply || consultation.message}
      </AppText>
      <AppText variant="label">{formatDateTime(consultation.created_at)}</AppText>
    </Card>
  )
}

export default ConsultationCard
