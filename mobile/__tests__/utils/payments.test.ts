import { pendingPayment } from '@/dev/fixtures/financing'
import { getPollInterval } from '@/utils/payments'

const setPaymentAge = (minutes: number) =>
  jest.useFakeTimers({ now: Date.parse(pendingPayment.created_at) + minutes * 60_000 })

test('a pending payment is polled while the socket is closed', () => {
  setPaymentAge(1)

  expect(getPollInterval(pendingPayment, false)).toBe(4_000)
})

test('with an open socket, the first poll is at ten minutes', () => {
  setPaymentAge(1)

  expect(getPollInterval(pendingPayment, true)).toBe(9 * 60_000)
})

test('after ten minutes a payment is polled despite an open socket', () => {
  setPaymentAge(10)

  expect(getPollInterval(pendingPayment, true)).toBe(20_000)
})

test('a decided payment is not polled', () => {
  expect(getPollInterval({ ...pendingPayment, status: 'success' }, false)).toBe(false)
})
