import { useQuery } from '@tanstack/react-query'

import { useDeviceServices } from '@/context/DeviceContext'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { AFFECTED_SCOPES, useWrite } from '@/hooks/useWrite'
import * as AccountApi from '@/services/api/AccountApi'
import * as KycApi from '@/services/api/KycApi'
import type { ProgressListener } from '@/services/apiClient'
import { deleteKycDraft, restoreKycDraft, saveKycDraft } from '@/services/kycDraftStore'
import type { KycDraft } from '@/types/kycDraft'

export const useKycDocuments = () => usePagedQuery(['kyc'], KycApi.listDocuments, {})

/** Fetched once per visit: each fetch is audited, and its new URLs download the images again. */
export const useKycDocument = (id: string) =>
  useQuery({
    queryKey: ['kycImages', id],
    queryFn: () => KycApi.getDocument(id),
    staleTime: Infinity,
    gcTime: 0,
  })

export const useKycDraft = () => {
  const services = useDeviceServices()
  return useQuery({
    queryKey: ['kycImages', 'draft'],
    queryFn: () => restoreKycDraft(services),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  })
}

export const useSaveKycDraft = () => {
  const services = useDeviceServices()
  return (draft: KycDraft) => saveKycDraft(services, draft)
}

export const useSubmitKycDocument = (onProgress: ProgressListener) => {
  const services = useDeviceServices()
  const { createFilePart } = services.photos
  return useWrite(async (draft: KycDraft) => {
    await AccountApi.updateAccount({ full_name: draft.full_name })
    const body = {
      doc_type: draft.doc_type,
      doc_number: draft.doc_number,
      front_image: await createFilePart(draft.front_image),
      back_image:
        draft.doc_type === 'passport' ? undefined : await createFilePart(draft.back_image),
    }
    await KycApi.submitDocument(body, onProgress)
    await deleteKycDraft(services)
  }, AFFECTED_SCOPES.account)
}

export const useApproveDocument = (id: string) =>
  useWrite(() => KycApi.approveDocument(id), ['kyc'])

export const useRejectDocument = (id: string) =>
  useWrite((reason: string) => KycApi.rejectDocument(id, reason), ['kyc'])
