import { useQuery } from '@tanstack/react-query'

import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useWrite } from '@/hooks/useWrite'
import * as CompanyApi from '@/services/api/CompanyApi'
import { fetchAllPages } from '@/services/pagination'
import type { QueryScope } from '@/services/queryCache'
import type {
  AddStaffRequest,
  FinancingTermsRequest,
  PatchedUpdateCompanyRequest,
  ReviewRequest,
  VerificationStatus,
} from '@/types/api.generated'

const SCOPES: QueryScope[] = ['companies', 'vehicles']

export const useCompanies = (status?: VerificationStatus) =>
  usePagedQuery(['companies', 'list'], CompanyApi.listCompanies, { status })

export const useAllCompanies = (isEnabled: boolean) =>
  useQuery({
    queryKey: ['companies', 'all'],
    queryFn: () => fetchAllPages((cursor) => CompanyApi.listCompanies({ cursor })),
    enabled: isEnabled,
  })

export const useCompany = (id: string) =>
  useQuery({ queryKey: ['companies', id], queryFn: () => CompanyApi.getCompany(id) })

export const useCompanyProfile = (id: string, isEnabled = true) =>
  useQuery({
    queryKey: ['companies', id, 'profile'],
    queryFn: () => CompanyApi.getProfile(id),
    enabled: isEnabled,
  })

export const useCreateCompany = () => useWrite(CompanyApi.createCompany, SCOPES)

export const useUpdateCompany = (id: string) =>
  useWrite((body: PatchedUpdateCompanyRequest) => CompanyApi.updateCompany(id, body), SCOPES)

export const usePublishTerms = (id: string) =>
  useWrite((body: FinancingTermsRequest) => CompanyApi.publishTerms(id, body), SCOPES)

export const useReviews = (id: string) =>
  usePagedQuery(['companies', id, 'reviews'], (query) => CompanyApi.listReviews(id, query), {})

export const useSaveReview = (id: string) =>
  useWrite((body: ReviewRequest) => CompanyApi.saveReview(id, body), SCOPES)

export const useAgents = (id: string) =>
  useQuery({
    queryKey: ['companies', id, 'agents'],
    queryFn: () => fetchAllPages((cursor) => CompanyApi.listAgents(id, { cursor })),
  })

export const useAddAgent = (id: string) =>
  useWrite((body: AddStaffRequest) => CompanyApi.addAgent(id, body), SCOPES)

export const useRemoveAgent = (id: string) =>
  useWrite((agentId: string) => CompanyApi.removeAgent(id, agentId), SCOPES)

export const useDealers = (status?: VerificationStatus) =>
  usePagedQuery(['companies', 'dealers'], CompanyApi.listDealers, { status })

export const useAllDealers = () =>
  useQuery({
    queryKey: ['companies', 'dealers', 'all'],
    queryFn: () => fetchAllPages((cursor) => CompanyApi.listDealers({ cursor })),
  })

export const useCreateDealer = () => useWrite(CompanyApi.createDealer, SCOPES)

export const useVerificationActions = (kind: CompanyApi.BusinessKind, id: string) => ({
  verifyBusiness: useWrite(() => CompanyApi.verifyBusiness(kind, id), SCOPES),
  rejectBusiness: useWrite((reason: string) => CompanyApi.rejectBusiness(kind, id, reason), SCOPES),
  suspendBusiness: useWrite(
    (reason: string) => CompanyApi.suspendBusiness(kind, id, reason),
    SCOPES,
  ),
})
