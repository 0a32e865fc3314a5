import { queryOptions, skipToken, useQuery } from '@tanstack/react-query'

import { usePagedQuery } from '@/hooks/usePagedQuery'
import { AFFECTED_SCOPES, useWrite } from '@/hooks/useWrite'
import * as AgreementApi from '@/services/api/AgreementApi'
import { fetchAllPages } from '@/services/pagination'
import type { QueryScope } from '@/services/queryCache'
import type { QueryOf } from '@/types/operations'

const SCOPES: QueryScope[] = [...AFFECTED_SCOPES.payment, 'vehicles', 'consultations']

export const ownAgreementsQuery = queryOptions({
  queryKey: ['agreements', 'all'],
  queryFn: () => fetchAllPages((cursor) => AgreementApi.listAgreements({ cursor })),
})

export const buildAgreementQuery = (id: string) =>
  queryOptions({ queryKey: ['agreements', id], queryFn: () => AgreementApi.getAgreement(id) })

export const dashboardQuery = queryOptions({
  queryKey: ['dashboard'],
  queryFn: AgreementApi.getDashboard,
})

export const useDashboard = () => useQuery(dashboardQuery)

/** Every agreement of a buyer. An agent pages through `useLoanBook` instead. */
export const useOwnAgreements = () => useQuery(ownAgreementsQuery)

export const useLoanBook = (filters: QueryOf<'/agreements'>) =>
  usePagedQuery(['agreements', 'list'], AgreementApi.listAgreements, filters)

export const useAgreement = (id: string) => useQuery(buildAgreementQuery(id))

export const useQuote = (terms: QueryOf<'/quotes'> | undefined) =>
  useQuery({
    queryKey: ['quotes', terms],
    queryFn: terms ? () => AgreementApi.getQuote(terms) : skipToken,
    staleTime: Infinity,
  })

export const useEligibleBuyers = (search?: string) =>
  usePagedQuery(['consultations', 'buyers'], AgreementApi.listEligibleBuyers, { search })

export const useCreateAgreement = () => useWrite(AgreementApi.createAgreement, SCOPES)

export const useRecordHandover = (id: string) =>
  useWrite(() => AgreementApi.recordHandover(id), SCOPES)

export const useCancelAgreement = (id: string) =>
  useWrite((reason: string) => AgreementApi.cancelAgreement(id, reason), SCOPES)

export const useMarkDefaulted = (id: string) =>
  useWrite((reason: string) => AgreementApi.markDefaulted(id, reason), SCOPES)
