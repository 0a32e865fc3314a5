import { callApi, downloadBytes } from '@/services/apiClient'
import type { CreateAgreementRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export const getDashboard = () => callApi('get', '/dashboard', {})

export const getQuote = (query: QueryOf<'/quotes'>) => callApi('get', '/quotes', { query })

export const listAgreements = (query: QueryOf<'/agreements'>) =>
  callApi('get', '/agreements', { query })

export const getAgreement = (id: string) => callApi('get', '/agreements/{id}', { path: { id } })

export const listEligibleBuyers = (query: QueryOf<'/eligible-buyers'>) =>
  callApi('get', '/eligible-buyers', { query })

export const createAgreement = (body: CreateAgreementRequest) =>
  callApi('post', '/agreements', { body })

export const recordHandover = (id: string) =>
  callApi('post', '/agreements/{id}/handover', { path: { id } })

export const cancelAgreement = (id: string, reason: string) =>
  callApi('post', '/agreements/{id}/cancel', { path: { id }, body: { reason } })

export const markDefaulted = (id: string, reason: string) =>
  callApi('post', '/agreements/{id}/default', { path: { id }, body: { reason } })

export const downloadStatement = (id: string) =>
  downloadBytes('/agreements/{id}/statement', { path: { id } })
