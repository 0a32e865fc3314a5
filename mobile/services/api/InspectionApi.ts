import { callApi } from '@/services/apiClient'
import type { CreateInspectionRequest, InspectionTimeRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export type InspectionAction = 'confirm' | 'complete' | 'cancel'

export const listInspections = (query: QueryOf<'/inspections'>) =>
  callApi('get', '/inspections', { query })

export const getInspection = (id: string) => callApi('get', '/inspections/{id}', { path: { id } })

export const requestInspection = (body: CreateInspectionRequest) =>
  callApi('post', '/inspections', { body })

export const changeStatus = (id: string, action: InspectionAction) =>
  callApi('post', `/inspections/{id}/${action}`, { path: { id } })

export const rescheduleInspection = (id: string, body: InspectionTimeRequest) =>
  callApi('post', '/inspections/{id}/reschedule', { path: { id }, body })
