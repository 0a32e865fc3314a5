import { z } from 'zod/v3'

import { optionalAmount, requiredText, starCount, timestamp } from '@/forms/fields'
import { translate } from '@/lang/translate'
import type { ContactChannel, VehicleType } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export type VehicleSort = NonNullable<QueryOf<'/vehicles'>['sort']>

export const vehicleFilterSchema = z
  .object({
    sort: z.custom<VehicleSort>().transform((sort) => (sort === 'newest' ? undefined : sort)),
    type: z.custom<VehicleType | ''>().transform((type) => type || undefined),
    company: z.string().transform((company) => company || undefined),
    min: optionalAmount,
    max: optionalAmount,
    max_instalment_ugx: optionalAmount,
  })
  .refine(
    ({ min = 0, max = Infinity }) => !(min > max),
    () => ({ path: ['max'], message: translate('FIELD_PRICE_RANGE_INVALID') }),
  )

export type VehicleFilters = z.output<typeof vehicleFilterSchema>

export const consultationSchema = z.object({
  message: requiredText,
  channel: z.custom<ContactChannel>(),
  budget_ugx: optionalAmount,
})

export const messageSchema = z.object({ body: requiredText })

export const inspectionTimeSchema = z.object({ scheduled_at: timestamp })

export const inspectionSchema = inspectionTimeSchema.extend({ location_note: z.string() })

export const reviewSchema = z.object({ stars: starCount, comment: z.string() })
