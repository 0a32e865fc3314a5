import type { DocumentType } from '@/types/api.generated'

export type DocumentSide = 'front_image' | 'back_image'

/** The unsent KYC form. It is stored because Android may end the app behind the camera. */
export interface KycDraft {
  full_name: string
  doc_type: DocumentType
  doc_number: string
  front_image: string
  back_image: string
  /** The side for which the camera or gallery was last opened. */
  requested_side: DocumentSide
}
