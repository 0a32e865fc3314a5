import { useQuery } from '@tanstack/react-query'

import { usePagedQuery } from '@/hooks/usePagedQuery'
import { AFFECTED_SCOPES, useWrite } from '@/hooks/useWrite'
import * as ConsultationApi from '@/services/api/ConsultationApi'
import type { MakeOfferRequest, MessageRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

const SCOPES = AFFECTED_SCOPES.consultation

export const useConsultations = (filters: QueryOf<'/consultations'>) =>
  usePagedQuery(['consultations', 'list'], ConsultationApi.listConsultations, filters)

export const useConsultation = (id: string) =>
  useQuery({ queryKey: ['consultations', id], queryFn: () => ConsultationApi.getConsultation(id) })

export const useCreateConsultation = () => useWrite(ConsultationApi.createConsultation, SCOPES)

export const useSendMessage = (id: string) =>
  useWrite((body: MessageRequest) => ConsultationApi.sendMessage(id, body), SCOPES)

export const useCloseConsultation = (id: string) =>
  useWrite(() => ConsultationApi.closeConsultation(id), SCOPES)

export const useDeclineConsultation = (id: string) =>
  useWrite((reason: string) => ConsultationApi.declineConsultation(id, reason), SCOPES)

export const useMakeOffer = (id: string) =>
  useWrite((body: MakeOfferRequest) => ConsultationApi.makeOffer(id, body), SCOPES)

export const useAnswerOffer = (id: string, offerId: string) =>
  useWrite(
    (answer: ConsultationApi.OfferAnswer) => ConsultationApi.answerOffer(id, offerId, answer),
    SCOPES,
  )
