import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { z } from 'zod/v3'

import { translate } from '@/lang/translate'
import type { PushPayload, PushService } from '@/types/deviceServices'

// The `defaultChannel` of app.config.js.
const CHANNEL_ID = 'default'

const payloadSchema = z.object({
  notification_id: z.string(),
  kind: z.string(),
  target_id: z.string(),
})

let hasPrompted = false

/** Prompts at most once per launch. Android reports "denied" even before the first prompt. */
const obtainPermission = async (): Promise<boolean> => {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted || !canAskAgain || hasPrompted) {
    return granted
  }
  hasPrompted = true
  return (await Notifications.requestPermissionsAsync()).granted
}

const emitPayload = (
  notification: Notifications.Notification,
  listener: (payload: PushPayload) => void,
): void => {
  const { data } = payloadSchema.safeParse(notification.request.content.data)
  if (data) {
    listener(data)
  }
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
})

export const pushService: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  register: async () => {
    // Android 13 shows no permission prompt until a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: translate('NOTIFICATIONS'),
        importance: Notifications.AndroidImportance.HIGH,
      })
    }
    if (!(await obtainPermission())) {
      return null
    }
    return (await Notifications.getDevicePushTokenAsync()).data as string
  },

  onReceive: (listener) => {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      emitPayload(notification, listener),
    )
    return () => subscription.remove()
  },

  onOpen: (listener) => {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      if (response) {
        Notifications.clearLastNotificationResponse()
        emitPayload(response.notification, listener)
      }
    }
    handleResponse(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },

  onTokenChange: (listener) => {
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data as string))
    return () => subscription.remove()
  },
}
