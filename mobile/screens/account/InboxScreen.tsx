import ActionButton from '@/components/buttons/ActionButton'
import RecordList from '@/components/layout/RecordList'
import { useMarkAllRead, useNotifications, useUnreadCount } from '@/hooks/notifications'
import { translate } from '@/lang/translate'
import NotificationCard from '@/screens/account/NotificationCard'

const InboxScreen = () => {
  const markAllRead = useMarkAllRead()
  return (
    <RecordList
      query={useNotifications()}
      ItemComponent={NotificationCard}
      header={
        useUnreadCount() > 0 && (
          <ActionButton
            needsNetwork
            variant="link"
            icon="done-all"
            label={translate('MARK_ALL_READ')}
            onPress={markAllRead}
          />
        )
      }
      emptyState={{
        icon: 'notifications-none',
        title: translate('NO_NOTIFICATIONS'),
        text: translate('NO_NOTIFICATIONS_TEXT'),
      }}
    />
  )
}

export default InboxScreen
