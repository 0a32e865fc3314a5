import { z } from 'zod/v3'

import { translate, type TextKey } from '@/lang/translate'
import { toIsoDate } from '@/utils/dates'
import { parseAmount } from '@/utils/numbers'
import type { Option } from '@/utils/options'

// These fields only turn typed text into values. Ranges and business rules are the server's, and
// its messages appear beside the same fields.

/** A field that is invalid when `parseValue` returns null. The message is translated on use. */
const createField = <Input, Output>(
  parseValue: (input: Input) => Output | null,
  messageKey: TextKey,
) =>
  z.custom<Input>().transform((input, context): Output => {
    const output = parseValue(input)
    if (output === null) {
      context.addIssue({ code: 'custom', message: translate(messageKey) })
      return z.NEVER
    }
    return output
  })

export const requiredText = createField((text: string) => text.trim() || null, 'FIELD_REQUIRED')

export const amount = createField(parseAmount, 'FIELD_AMOUNT_INVALID')

export const optionalAmount = createField(
  (text: string) => (text.trim() ? parseAmount(text) : undefined),
  'FIELD_AMOUNT_INVALID',
)

export const wholeNumber = createField(parseAmount, 'FIELD_NUMBER_INVALID')

/** Some keypads offer only a decimal comma. */
export const percent = createField(
  (text: string) =>
    /^(\d{1,3}(?:[.,]\d{1,2})?)\s*%?$/.exec(text.trim())?.[1]?.replace(',', '.') ?? null,
  'FIELD_PERCENT_INVALID',
)

export const selectedId = createField(
  (option: Option | null) => option?.value ?? null,
  'FIELD_CHOICE_REQUIRED',
)

export const timestamp = createField(
  (date: Date | null) => date?.toISOString() ?? null,
  'FIELD_CHOICE_REQUIRED',
)

export const isoDate = z.date().transform(toIsoDate)

export const starCount = createField((stars: number) => stars || null, 'FIELD_CHOICE_REQUIRED')

export const oneTimeCode = createField(
  (text: string) => /^\d{6}$/.exec(text.replace(/[\s-]/g, ''))?.[0] ?? null,
  'FIELD_CODE_INVALID',
)
