import { z } from 'zod/v3'

import { amount, isoDate, percent, requiredText, selectedId, wholeNumber } from '@/forms/fields'
import type { Fuel, Transmission, VehicleType } from '@/types/api.generated'

export const companyContactsSchema = z.object({
  support_phone: requiredText,
  address: requiredText,
})

export const companySchema = companyContactsSchema.extend({
  name: requiredText,
  licence_number: requiredText,
})

export const financingTermsSchema = z.object({
  annual_rate_pct: percent,
  min_deposit_pct: percent,
  max_term_months: wholeNumber,
})

export const agentSchema = z.object({ full_name: requiredText, contact: requiredText })

export const dealerSchema = z.object({ name: requiredText })

export const listingSchema = z.object({
  dealer_id: selectedId,
  make: requiredText,
  model: requiredText,
  year: wholeNumber,
  price_ugx: amount,
  mileage_km: wholeNumber,
  type: z.custom<VehicleType>(),
  transmission: z.custom<Transmission>(),
  fuel: z.custom<Fuel>(),
})

export const dateRangeSchema = z.object({ start_date: isoDate, end_date: isoDate })
