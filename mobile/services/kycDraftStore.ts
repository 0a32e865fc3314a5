import type { DeviceServices } from '@/types/deviceServices'
import type { DocumentSide, KycDraft } from '@/types/kycDraft'

const SIDES: DocumentSide[] = ['front_image', 'back_image']
const DRAFT_KEY = 'kyc-draft'

const readDraft = async ({ secureStorage }: DeviceServices): Promise<KycDraft | null> => {
  const json = await secureStorage.getItem(DRAFT_KEY)
  return json ? (JSON.parse(json) as KycDraft) : null
}

export const saveKycDraft = (services: DeviceServices, draft: KycDraft): Promise<void> =>
  services.secureStorage.setItem(DRAFT_KEY, JSON.stringify(draft))

export const restoreKycDraft = async (services: DeviceServices): Promise<KycDraft | null> => {
  const draft = await readDraft(services)
  if (!draft) {
    return null
  }
  for (const side of SIDES) {
    // A phone that is short of storage clears the app's cache.
    if (draft[side] && !(await services.photos.hasPhoto(draft[side]))) {
      draft[side] = ''
    }
  }
  const photo = await services.photos.recoverPhoto()
  if (photo.status === 'picked') {
    draft[draft.requested_side] = photo.uri
    await saveKycDraft(services, draft)
  }
  return draft
}

/** Deletes the draft and its photos, so that no identity document stays on the phone. */
export const deleteKycDraft = async (services: DeviceServices): Promise<void> => {
  const draft = await readDraft(services)
  for (const uri of [draft?.front_image, draft?.back_image]) {
    if (uri) {
      services.photos.deletePhoto(uri)
    }
  }
  await services.secureStorage.removeItem(DRAFT_KEY)
}
