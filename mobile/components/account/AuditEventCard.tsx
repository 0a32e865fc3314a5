import { useNavigation } from '@react-navigation/native'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Stack from '@/components/base/Stack'
import type { ItemProps } from '@/components/layout/RecordList'
import { toKeySuffix, translate } from '@/lang/translate'
import type { AuditEvent } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatDateTime } from '@/utils/dates'

const AuditEventCard = ({ item: event }: ItemProps<AuditEvent>) => {
  const navigation = useNavigation<Navigation>()
  const openDocument = () => navigation.navigate('KycReview', { documentId: event.target_id })
  return (
    <Card
      title={translate(`AUDIT_${toKeySuffix(event.action)}`)}
      onPress={event.action.startsWith('kyc_') ? openDocument : undefined}
    >
      <Stack gap="none">
        {event.target_label !== '' && <AppText>{event.target_label}</AppText>}
        <AppText variant="label">{`${formatName(event.actor_name)} · ${formatDateTime(event.created_at)}`}</AppText>
      </Stack>
    </Card>
  )
}

export default AuditEventCard
