import { act, screen } from '@testing-library/react-native'

import {
  chooseOption,
  fillField,
  findButton,
  openMenuItem,
  pressButton,
  startApp,
} from '@/__tests__/support/app'
import type { Records } from '@/dev/fakeRoutes'
import { buyerAccount } from '@/dev/fixtures/accounts'
import { vehicle } from '@/dev/fixtures/marketplace'

const openMarketplace = async (records?: Partial<Records>) => {
  const { server } = await startApp({ agreements: [], ...records })
  await openMenuItem('Marketplace')
  return server
}

const openVehicle = async (records?: Partial<Records>) => {
  const server = await openMarketplace(records)
  await pressButton(/Toyota Premio/)
  return server
}

const typeSlowly = async (label: string, text: string) => {
  for (let length = 1; length <= text.length; length++) {
    await fillField(label, text.slice(0, length))
    await act(() => jest.advanceTimersByTimeAsync(200))
  }
  await act(() => jest.advanceTimersByTimeAsync(1_000))
  await act(() => jest.advanceTimersByTimeAsync(1_000))
}

test('a card shows the monthly estimate with its terms', async () => {
  await openMarketplace()

  expect(await screen.findByText('UGX 1,134,716 a month')).toBeVisible()
  expect(screen.getByText(/^Estimate: 20% deposit, 12 months, 24% per year/)).toBeVisible()
})

test('an empty result says that no vehicles match', async () => {
  await openMarketplace({ vehicles: [] })

  expect(await screen.findByText('No vehicles match')).toBeVisible()
})

test('typing a search sends one request', async () => {
  const server = await openMarketplace()

  await typeSlowly('Search make or model', 'harrier')

  const queries = server.listRequests('GET /vehicles').map(({ query }) => query)
  expect(queries).toEqual([{}, { search: 'harrier' }])
})

test('removing a chip drops only that filter', async () => {
  const server = await openMarketplace()
  await pressButton('Filter and sort')
  await chooseOption('SUV')
  await fillField('Most you can pay a month', '2 000 000')
  await pressButton('Show vehicles')

  await pressButton('Remove SUV')
  await findButton(/Toyota Premio/)

  const lastRequest = server.listRequests('GET /vehicles').at(-1)
  expect(lastRequest?.query).toEqual({ max_instalment_ugx: 2_000_000 })
})

test('the calculator shows the whole cost before KYC', async () => {
  await openVehicle({ account: { ...buyerAccount, kyc_status: 'none' } })

  expect(await screen.findByLabelText('Total repayable: UGX 13,616,581')).toBeVisible()
})

test('typing a deposit asks for one quote', async () => {
  const server = await openVehicle()
  await screen.findByLabelText(/^Total repayable/)

  await typeSlowly('Deposit', '5000000')

  expect(server.listRequests('GET /quotes')).toMatchObject([
    { query: { principal_ugx: 12_000_000 } },
    { query: { principal_ugx: 10_000_000 } },
  ])
})

test('a reserved vehicle takes no requests', async () => {
  await openVehicle({ vehicles: [{ ...vehicle, status: 'reserved' }] })

  expect(await screen.findByText(/takes no new requests/)).toBeVisible()
  expect(screen.queryByText('Request consultation')).toBeNull()
})

test('a sent consultation appears in the list', async () => {
  await openVehicle()

  await pressButton('Request consultation')
  await fillField('Message', 'Can I pay over a year?')
  await pressButton('Send request')

  expect(await findButton(/Can I pay over a year/)).toHaveTextContent(/Requested/)
})

test('leaving a half-written consultation asks first', async () => {
  await openVehicle()
  await pressButton('Request consultation')
  await fillField('Message', 'Can I pay')

  await pressButton('Back')

  expect(await screen.findByText('Leave without saving?')).toBeVisible()
})

test('an inspection needs a time', async () => {
  const server = await openVehicle()

  await pressButton('Schedule inspection')
  await pressButton('Send request')

  expect(await screen.findByText('Choose one.')).toBeVisible()
  expect(server.listRequests('POST /inspections')).toEqual([])
})

test('a timeout offers a retry', async () => {
  const { server } = await startApp()
  server.timeOutNext('GET /vehicles')
  await openMenuItem('Marketplace')
  expect(await screen.findByText(/^That took too long/)).toBeVisible()

  await pressButton('Try again')

  expect(await findButton(/Toyota Premio/)).toBeVisible()
})
