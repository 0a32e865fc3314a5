import { useQuery } from '@tanstack/react-query'

import { usePagedQuery } from '@/hooks/usePagedQuery'
import { AFFECTED_SCOPES, useWrite } from '@/hooks/useWrite'
import * as InspectionApi from '@/services/api/InspectionApi'
import type { InspectionStatus, InspectionTimeRequest } from '@/types/api.generated'

const SCOPES = AFFECTED_SCOPES.inspection

export const useInspections = (status?: InspectionStatus) =>
  usePagedQuery(['inspections', 'list'], InspectionApi.listInspections, { status })

export const useInspection = (id: string) =>
  useQuery({ queryKey: ['inspections', id], queryFn: () => InspectionApi.getInspection(id) })

export const useRequestInspection = () => useWrite(InspectionApi.requestInspection, SCOPES)

export const useChangeInspectionStatus = (id: string) =>
  useWrite(
    (action: InspectionApi.InspectionAction) => InspectionApi.changeStatus(id, action),
    SCOPES,
  )

export const useRescheduleInspection = (id: string) =>
  useWrite((body: InspectionTimeRequest) => InspectionApi.rescheduleInspection(id, body), SCOPES)
