import { startFakeServer } from '@/__tests__/support/server'
import { FakeSocket } from '@/dev/FakeSocket'
import { setTokenSession } from '@/services/accessToken'
import { subscribeToChanges } from '@/services/eventSocket'

const getSocket = () => [...FakeSocket.openSockets][0]

let unsubscribe: () => void

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(Math, 'random').mockReturnValue(1)
  startFakeServer()
  setTokenSession({ access: 'access', refresh: 'refresh', onRefreshed() {}, onRefused() {} })
  unsubscribe = subscribeToChanges({ onChange() {}, onClose() {} })
})

afterEach(() => {
  unsubscribe()
  jest.restoreAllMocks()
})

test('the token is the first message, and is not in the URL', () => {
  getSocket()?.onopen?.()

  expect(getSocket()).toMatchObject({ url: 'wss://api.test/ws/events', sentMessages: ['access'] })
})

test('the second reconnection waits twice as long as the first', async () => {
  getSocket()?.close()
  await jest.advanceTimersByTimeAsync(1_000)
  getSocket()?.close()

  await jest.advanceTimersByTimeAsync(1_999)
  expect(getSocket()).toBeUndefined()
  await jest.advanceTimersByTimeAsync(1)
  expect(getSocket()).toBeDefined()
})

test('an expired token is refreshed before reconnecting', async () => {
  getSocket()?.close(4401)

  await jest.advanceTimersByTimeAsync(1_000)
  getSocket()?.onopen?.()

  expect(getSocket()?.sentMessages).toEqual(['refreshed-access'])
})

test('unsubscribing stops reconnection', async () => {
  unsubscribe()

  await jest.advanceTimersByTimeAsync(120_000)

  expect(getSocket()).toBeUndefined()
})
