import { startFakeServer } from '@/__tests__/support/server'
import { buyerAccount } from '@/dev/fixtures/accounts'
import { setTokenSession } from '@/services/accessToken'
import { callApi } from '@/services/apiClient'

const onRefused = jest.fn()

const startWithExpiredToken = () => {
  const server = startFakeServer()
  server.expiredTokens.add('access')
  setTokenSession({ access: 'access', refresh: 'refresh', onRefreshed: jest.fn(), onRefused })
  return server
}

const getAccount = () => callApi('get', '/me', {})

test('four requests with an expired token share one refresh', async () => {
  const server = startWithExpiredToken()

  const accounts = await Promise.all([getAccount(), getAccount(), getAccount(), getAccount()])

  expect(accounts).toEqual(Array(4).fill(buyerAccount))
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1)
})

test('a lost refresh response keeps the session', async () => {
  startWithExpiredToken().timeOutNext('POST /auth/refresh')
  await expect(getAccount()).rejects.toMatchObject({ body: { code: 'timeout' } })

  await expect(getAccount()).resolves.toEqual(buyerAccount)

  expect(onRefused).not.toHaveBeenCalled()
})

test('a refused refresh ends the session', async () => {
  startWithExpiredToken().refuseNext('POST /auth/refresh', 401)

  await expect(getAccount()).rejects.toMatchObject({ status: 401 })

  expect(onRefused).toHaveBeenCalledTimes(1)
})

test('a path parameter cannot change the route', async () => {
  const server = startFakeServer()

  await expect(callApi('get', '/vehicles/{id}', { path: { id: '../me' } })).rejects.toThrow()

  expect(server.listRequests('GET /vehicles/..%2Fme')).toHaveLength(1)
})
