import { z } from 'zod/v3'

import {
  amount,
  isoDate,
  optionalAmount,
  percent,
  requiredText,
  selectedId,
  wholeNumber,
} from '@/forms/fields'
import { translate } from '@/lang/translate'
import type { PaymentMethod } from '@/types/api.generated'
import { formatTime } from '@/utils/dates'

const rateAndTerm = { annual_rate_pct: percent, term_months: wholeNumber }

export const loanTermsSchema = z.object({
  principal_ugx: amount,
  ...rateAndTerm,
  start_date: isoDate,
})

const priceTermsSchema = z.object({ price_ugx: amount, deposit_ugx: amount, ...rateAndTerm })

/** Reads a price and a deposit as the terms of a quote. */
export const priceQuoteSchema = priceTermsSchema.transform(
  ({ price_ugx, deposit_ugx, ...terms }) => ({
    ...terms,
    principal_ugx: Math.max(price_ugx - deposit_ugx, 0),
  }),
)

export const offerSchema = priceTermsSchema.extend({ vehicle_id: selectedId })

export const agreementSchema = loanTermsSchema.extend({
  buyer_id: selectedId,
  vehicle_id: selectedId,
  deposit_ugx: optionalAmount,
})

export const paymentSchema = z
  .object({ amount_ugx: amount, method: z.custom<PaymentMethod>(), payer_phone: z.string().trim() })
  .refine(
    ({ method, payer_phone }) => method === 'cash' || payer_phone,
    () => ({ path: ['payer_phone'], message: translate('FIELD_REQUIRED') }),
  )

export const cashReceiptSchema = z.object({ amount_ugx: amount, receipt_no: requiredText })

export const reminderSchema = z.object({
  days_before: z.number(),
  time_of_day: z.date().transform(formatTime),
})
