import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { buildPagedQuery } from '@/hooks/usePagedQuery'
import * as ReportApi from '@/services/api/ReportApi'

export const usePortfolio = () =>
  useQuery({ queryKey: ['portfolio'], queryFn: ReportApi.getPortfolio })

/** Always refetched, since nearly every write adds an event. */
export const useAuditEvents = () =>
  useInfiniteQuery({ ...buildPagedQuery(['audit'], ReportApi.listAuditEvents, {}), staleTime: 0 })
