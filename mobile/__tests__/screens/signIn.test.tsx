import { act, screen, waitFor } from '@testing-library/react-native'

import {
  chooseOption,
  fillField,
  findButton,
  openMenuItem,
  pressButton,
  renderApp,
  restartApp,
  startApp,
  storeSession,
} from '@/__tests__/support/app'
import { createDeviceServices } from '@/__tests__/support/deviceServices'
import { startFakeServer } from '@/__tests__/support/server'

const requestCode = async () => {
  const server = startFakeServer({ agreements: [] })
  await renderApp(createDeviceServices())
  await fillField('Phone number or e-mail', '0772 123456')
  await pressButton('Send code')
  await screen.findByLabelText('6-digit code')
  return server
}

test('the sixth digit signs in, with leading zeros kept', async () => {
  const server = await requestCode()

  await fillField('6-digit code', '004 217')

  expect(await screen.findByText('No financing yet')).toBeVisible()
  expect(server.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '004217' } }])
})

test("a refused code shows the server's message", async () => {
  const server = await requestCode()
  server.refuseNext('POST /auth/verify', 400, { fields: { code: ['That code is not right.'] } })

  await fillField('6-digit code', '111111')

  expect(await screen.findByText('That code is not right.')).toBeVisible()
})

test('a new code is offered only after the countdown', async () => {
  await requestCode()
  expect(screen.queryByText('Send a new code')).toBeNull()

  await act(() => jest.advanceTimersByTimeAsync(30_000))

  expect(screen.getByText('Send a new code')).toBeVisible()
})

test('correcting the contact returns to what was typed', async () => {
  await requestCode()

  await pressButton(/Change it/)

  expect(await screen.findByDisplayValue('0772 123456')).toBeVisible()
})

test('the language can be chosen before sign-in', async () => {
  startFakeServer()
  await renderApp(createDeviceServices())

  await chooseOption('Kiswahili')

  expect(await findButton('Tuma msimbo')).toBeVisible()
})

test('a refused refresh signs the user out', async () => {
  const services = createDeviceServices()
  const server = startFakeServer()
  await storeSession(services)
  server.expiredTokens.add('access')
  server.refuseNext('POST /auth/refresh', 401)

  await renderApp(services)

  expect(await findButton('Send code')).toBeVisible()
})

test('a sign-out made offline is sent when the server is back', async () => {
  const { server, services } = await startApp()
  server.isReachable = false
  await openMenuItem('Sign out')
  await pressButton('Confirm')
  await screen.findByText(/^You're offline/)

  server.isReachable = true
  await restartApp(services)

  await waitFor(() => expect(server.listRequests('POST /auth/sign-out')).toHaveLength(1))
})
