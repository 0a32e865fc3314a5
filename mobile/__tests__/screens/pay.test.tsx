import { focusManager } from '@tanstack/react-query'
import { act, screen } from '@testing-library/react-native'

import { chooseOption, fillField, pressButton, startApp } from '@/__tests__/support/app'

const openPay = async () => {
  const app = await startApp()
  await pressButton(/^Pay UGX/)
  return app
}

const confirmPayment = async () => {
  await pressButton('Continue')
  await pressButton('Confirm')
}

const startPayment = async () => {
  const app = await openPay()
  await confirmPayment()
  await screen.findByText('Payment pending')
  return app
}

test('picking an instalment fills in everything unpaid up to it', async () => {
  await openPay()

  await chooseOption(/^2 · 15\sMar/)

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,000,000')
})

test('a method that the server does not list is not offered', async () => {
  await openPay()

  await screen.findByRole('radio', { name: 'Cash' })

  expect(screen.queryByText('FinFlo')).toBeNull()
})

test('an amount with decimals gets a message', async () => {
  await openPay()

  await fillField('Amount', '1.5')
  await pressButton('Continue')

  expect(await screen.findByText('Enter whole shillings, like 1,500,000.')).toBeVisible()
})

test('nothing is sent until the amount and number are confirmed', async () => {
  const { server } = await openPay()

  await fillField('Amount', 'UGX 1,500,000/=')
  await pressButton('Continue')

  expect(await screen.findByLabelText('Mobile Money: UGX 1,500,000')).toBeVisible()
  expect(screen.getByLabelText('Paying number: +256 772 123456')).toBeVisible()
  expect(server.listRequests('POST /payments')).toEqual([])
})

test('a retry after a timeout reuses the idempotency key', async () => {
  const { server } = await openPay()
  server.timeOutNext('POST /payments')
  await confirmPayment()
  await screen.findByText(/^That took too long/)

  await confirmPayment()
  await screen.findByText('Payment pending')

  const keys = server
    .listRequests('POST /payments')
    .map(({ headers }) => headers['Idempotency-Key'])
  expect(keys).toEqual([expect.any(String), keys[0]])
})

test("a failure shows the provider's reason", async () => {
  const { server } = await startPayment()

  await act(() => server.triggerCallback('failed', 'Your wallet balance is too low.'))

  expect(await screen.findByText('Your wallet balance is too low.')).toBeVisible()
})

test('a payment stays pending for 90 s in the background, and then succeeds', async () => {
  const { server } = await startPayment()
  await act(() => focusManager.setFocused(false))
  await act(() => jest.advanceTimersByTimeAsync(90_000))
  expect(screen.getByText('Payment pending')).toBeVisible()

  server.triggerCallback('success')
  await act(() => focusManager.setFocused(true))

  expect(await screen.findByText('Payment received')).toBeVisible()
})

test("support is contacted with the payment's reference", async () => {
  const { services } = await startPayment()

  await pressButton('Get help with this payment')
  await pressButton('WhatsApp')

  expect(services.openUrl).toHaveBeenCalledWith(
    'https://wa.me/256700000999?text=I%20need%20help%20with%20payment%20P-23456-789CD',
  )
})
