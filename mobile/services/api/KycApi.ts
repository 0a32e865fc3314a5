import { callApi, uploadForm, type ProgressListener } from '@/services/apiClient'
import type { SubmitDocumentRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export const listDocuments = (query: QueryOf<'/kyc/documents'>) =>
  callApi('get', '/kyc/documents', { query })

export const getDocument = (id: string) => callApi('get', '/kyc/documents/{id}', { path: { id } })

export const submitDocument = (body: SubmitDocumentRequest, onProgress: ProgressListener) =>
  uploadForm('/kyc/documents', { body }, onProgress)

export const approveDocument = (id: string) =>
  callApi('post', '/kyc/documents/{id}/approve', { path: { id } })

export const rejectDocument = (id: string, reason: string) =>
  callApi('post', '/kyc/documents/{id}/reject', { path: { id }, body: { reason } })
