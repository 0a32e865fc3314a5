import AuditEventCard from '@/components/account/AuditEventCard'
import RecordList from '@/components/layout/RecordList'
import { useAuditEvents } from '@/hooks/reports'
import { translate } from '@/lang/translate'

const AuditLogScreen = () => (
  <RecordList
    query={useAuditEvents()}
    ItemComponent={AuditEventCard}
    emptyState={{
      icon: 'history',
      title: translate('NO_AUDIT_EVENTS'),
      text: translate('NO_AUDIT_EVENTS_TEXT'),
    }}
  />
)

export default AuditLogScreen
