import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { pushService } from '@/services/device/pushService'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(() => ({ granted: false })),
  getDevicePushTokenAsync: jest.fn(() => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}))

const notifications = jest.mocked(Notifications)

const setPermission = (granted: boolean) =>
  notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true } as never)

const launchFromPush = (data: object) => {
  const listener = jest.fn()
  const response = { notification: { request: { content: { data } } } }
  notifications.getLastNotificationResponse.mockReturnValue(response as never)
  pushService.onOpen(listener)
  return listener
}

test("granted permission returns the platform's own token", async () => {
  setPermission(true)

  expect(await pushService.register()).toBe('native-token')
})

test('denied permission returns null and prompts only once', async () => {
  setPermission(false)

  const tokens = [await pushService.register(), await pushService.register()]

  expect(tokens).toEqual([null, null])
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('only Android gets a channel', async () => {
  setPermission(true)

  await pushService.register()

  const expectedCount = Platform.OS === 'android' ? 1 : 0
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount)
})

test('the push that started the app is reported and then cleared', () => {
  const payload = { notification_id: 'n-1', kind: 'agreement', target_id: 'a-1' }

  const listener = launchFromPush(payload)

  expect(listener).toHaveBeenCalledWith(payload)
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled()
})

test('a push without our payload is ignored', () => {
  expect(launchFromPush({ url: 'https://example.com' })).not.toHaveBeenCalled()
})
