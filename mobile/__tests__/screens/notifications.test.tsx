import { act, screen, waitFor } from '@testing-library/react-native'

import { findButton, pressButton, startApp } from '@/__tests__/support/app'
import { createDeviceServices } from '@/__tests__/support/deviceServices'
import { notification } from '@/dev/fixtures/accounts'

const payload = {
  notification_id: notification.id,
  kind: notification.kind,
  target_id: notification.target_id,
}

test('an inbox item opens its record', async () => {
  await startApp({ notifications: [notification] })

  await pressButton('Notifications, 1 unread')
  await pressButton(/Payment reminder/)

  expect(await screen.findByText('Schedule')).toBeVisible()
})

test('marking all as read clears the badge', async () => {
  await startApp({ notifications: [notification] })

  await pressButton('Notifications, 1 unread')
  await pressButton('Mark all as read')

  expect(await findButton('Notifications, 0 unread')).toBeVisible()
})

test('a received push updates the badge', async () => {
  const { server, services } = await startApp()
  await findButton(/^Pay UGX/)
  server.records.notifications = [notification]

  await act(() => services.push.sendPush(payload))

  expect(await findButton('Notifications, 1 unread')).toBeVisible()
})

test('the push that started the app opens its record', async () => {
  const services = createDeviceServices()
  services.push.tapPush(payload)

  await startApp({}, services)

  expect(await screen.findByText('Schedule')).toBeVisible()
})

test('a push of an unknown kind opens the inbox', async () => {
  const { services } = await startApp()

  await act(() => services.push.tapPush({ ...payload, kind: 'added_later' }))

  expect(await screen.findByText('Nothing new')).toBeVisible()
})

test('a changed push token is registered', async () => {
  const { server, services } = await startApp()
  await findButton(/^Pay UGX/)

  await act(() => services.push.changeToken('new-token'))

  await waitFor(() =>
    expect(server.listRequests('POST /devices').at(-1)?.body).toMatchObject({
      push_token: 'new-token',
    }),
  )
})
