import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, render, screen } from '@testing-library/react-native'

import { createDeviceServices } from '@/__tests__/support/deviceServices'
import { startFakeServer, TEST_API_URL } from '@/__tests__/support/server'
import App from '@/App'
import type { Records } from '@/dev/fakeRoutes'
import { saveSession } from '@/services/sessionStore'
import type { DeviceServices } from '@/types/deviceServices'

beforeEach(async () => {
  jest.useFakeTimers()
  await AsyncStorage.clear()
})

afterEach(() => jest.clearAllTimers())

export const renderApp = (services: DeviceServices) =>
  render(<App apiUrl={TEST_API_URL} services={services} />)

export const storeSession = (services: DeviceServices) =>
  saveSession(services.secureStorage, { userId: 'user-1', access: 'access', refresh: 'refresh' })

/** Starts the app, signed in as `records.account`. */
export const startApp = async (records?: Partial<Records>, services = createDeviceServices()) => {
  const server = startFakeServer(records)
  await storeSession(services)
  await renderApp(services)
  await screen.findByLabelText(/^Notifications,/)
  return { server, services }
}

export const restartApp = async (services: DeviceServices) => {
  await screen.unmount()
  await renderApp(services)
}

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name })

export const pressButton = async (name: string | RegExp) => fireEvent.press(await findButton(name))

export const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)

export const chooseOption = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('radio', { name }))

export const openMenuItem = async (name: string) => {
  await pressButton('Menu')
  await fireEvent.press(await screen.findByRole('menuitem', { name }))
}
