import { z } from 'zod/v3'

import { oneTimeCode, requiredText } from '@/forms/fields'
import { translate } from '@/lang/translate'
import type { DocumentType } from '@/types/api.generated'
import type { DocumentSide } from '@/types/kycDraft'
import type { Option } from '@/utils/options'

export const contactSchema = z.object({ contact: requiredText })

export const codeSchema = z.object({ code: oneTimeCode })

export const profileSchema = z.object({
  full_name: requiredText,
  district: z.custom<Option | null>().transform((option) => option?.value ?? ''),
})

export const kycSchema = z
  .object({
    full_name: requiredText,
    doc_type: z.custom<DocumentType>(),
    doc_number: requiredText,
    front_image: z.string().refine(Boolean, () => ({ message: translate('FIELD_PHOTO_REQUIRED') })),
    back_image: z.string(),
    requested_side: z.custom<DocumentSide>(),
  })
  .refine(
    (draft) => draft.doc_type === 'passport' || draft.back_image,
    () => ({ path: ['back_image'], message: translate('FIELD_PHOTO_REQUIRED') }),
  )
