import { formatUgx, parseAmount } from '@/utils/numbers'

test.each([
  '1500000',
  '1,500,000',
  '1 500 000',
  ' UGX 1,500,000/= ',
  'shs. 1500000/-',
  'UGX\u00a01,500,000',
  '1,500,000.00',
])('%j is 1,500,000', (text) => {
  expect(parseAmount(text)).toBe(1_500_000)
})

test.each(['', '1.5', '1.500', '1,500.50', '1,5', '15,00,000', '-1000', '1e6', '1.5M'])(
  '%j is not read as an amount',
  (text) => {
    expect(parseAmount(text)).toBeNull()
  },
)

test.each([
  [0, 'UGX\u00a00'],
  [999, 'UGX\u00a0999'],
  [1_250_000, 'UGX\u00a01,250,000'],
])('%d is shown as %s', (amountUgx, expected) => {
  expect(formatUgx(amountUgx)).toBe(expected)
})
