import { toKeySuffix, translate } from '@/lang/translate'
import type { PaymentMethod, PaymentSummary } from '@/types/api.generated'

const SLOW_PAYMENT_AGE_MS = 10 * 60_000
const FAST_POLL_INTERVAL_MS = 4_000
const SLOW_POLL_INTERVAL_MS = 20_000

export const formatPaymentMethod = (method: PaymentMethod): string =>
  translate(`METHOD_${toKeySuffix(method)}`)

export const isInFlight = ({ status }: PaymentSummary): boolean =>
  status === 'initiated' || status === 'pending'

/** An open socket replaces polling, but only for a payment's first ten minutes. */
export const getPollInterval = (payment: PaymentSummary, isSocketOpen: boolean): number | false => {
  if (!isInFlight(payment)) {
    return false
  }
  const ageMs = Math.max(Date.now() - Date.parse(payment.created_at), 0)
  if (ageMs >= SLOW_PAYMENT_AGE_MS) {
    return SLOW_POLL_INTERVAL_MS
  }
  return isSocketOpen ? SLOW_PAYMENT_AGE_MS - ageMs : FAST_POLL_INTERVAL_MS
}
