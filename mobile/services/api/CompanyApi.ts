import { callApi } from '@/services/apiClient'
import type {
  AddStaffRequest,
  CreateCompanyRequest,
  CreateDealerRequest,
  FinancingTermsRequest,
  PatchedUpdateCompanyRequest,
  ReviewRequest,
} from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export type BusinessKind = 'companies' | 'dealers'

export const listCompanies = (query: QueryOf<'/companies'>) =>
  callApi('get', '/companies', { query })

export const getCompany = (id: string) => callApi('get', '/companies/{id}', { path: { id } })

export const createCompany = (body: CreateCompanyRequest) => callApi('post', '/companies', { body })

export const updateCompany = (id: string, body: PatchedUpdateCompanyRequest) =>
  callApi('patch', '/companies/{id}', { path: { id }, body })

export const getProfile = (id: string) =>
  callApi('get', '/companies/{id}/profile', { path: { id } })

export const publishTerms = (id: string, body: FinancingTermsRequest) =>
  callApi('put', '/companies/{id}/financing-terms', { path: { id }, body })

export const listReviews = (id: string, query: QueryOf<'/companies/{id}/reviews'>) =>
  callApi('get', '/companies/{id}/reviews', { path: { id }, query })

export const saveReview = (id: string, body: ReviewRequest) =>
  callApi('post', '/companies/{id}/reviews', { path: { id }, body })

export const listAgents = (id: string, query: QueryOf<'/companies/{id}/agents'>) =>
  callApi('get', '/companies/{id}/agents', { path: { id }, query })

export const addAgent = (id: string, body: AddStaffRequest) =>
  callApi('post', '/companies/{id}/agents', { path: { id }, body })

export const removeAgent = (id: string, agentId: string) =>
  callApi('delete', '/companies/{id}/agents/{agent_id}', { path: { id, agent_id: agentId } })

export const listDealers = (query: QueryOf<'/dealers'>) => callApi('get', '/dealers', { query })

export const createDealer = (body: CreateDealerRequest) => callApi('post', '/dealers', { body })

export const verifyBusiness = (kind: BusinessKind, id: string) =>
  callApi('post', `/${kind}/{id}/verify`, { path: { id } })

export const rejectBusiness = (kind: BusinessKind, id: string, reason: string) =>
  callApi('post', `/${kind}/{id}/reject`, { path: { id }, body: { reason } })

export const suspendBusiness = (kind: BusinessKind, id: string, reason: string) =>
  callApi('post', `/${kind}/{id}/suspend`, { path: { id }, body: { reason } })
