import { StackActions, useNavigation } from '@react-navigation/native'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import type { ItemProps } from '@/components/layout/RecordList'
import { useMarkRead } from '@/hooks/notifications'
import { translate } from '@/lang/translate'
import type { Notification } from '@/types/api.generated'
import { formatDateTime } from '@/utils/dates'
import { getNotificationDestination } from '@/utils/notifications'

const NotificationCard = ({ item: notification }: ItemProps<Notification>) => {
  const navigation = useNavigation()
  const markRead = useMarkRead()
  const isUnread = notification.read_at === null

  const openRecord = () => {
    const { name, params } = getNotificationDestination(notification.kind, notification.target_id)
    if (isUnread) {
      markRead(notification.id)
    }
    navigation.dispatch(StackActions.push(name, params))
  }

  return (
    <Card onPress={openRecord}>
      <Stack gap="xs">
        <Row isJustified>
          <AppText variant={isUnread ? 'strong' : 'body'}>{notification.title}</AppText>
          {isUnread && (
            <AppText variant="strong" color="link">
              {translate('UNREAD')}
            </AppText>
          )}
        </Row>
        <AppText color={isUnread ? 'text' : 'secondaryText'}>{notification.body}</AppText>
        <AppText variant="label">{formatDateTime(notification.created_at)}</AppText>
      </Stack>
    </Card>
  )
}

export default NotificationCard
