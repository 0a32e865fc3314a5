import { callApi } from '@/services/apiClient'
import type {
  CreateConsultationRequest,
  MakeOfferRequest,
  MessageRequest,
} from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export type OfferAnswer = 'accept' | 'decline'

export const listConsultations = (query: QueryOf<'/consultations'>) =>
  callApi('get', '/consultations', { query })

export const getConsultation = (id: string) =>
  callApi('get', '/consultations/{id}', { path: { id } })

export const createConsultation = (body: CreateConsultationRequest) =>
  callApi('post', '/consultations', { body })

export const sendMessage = (id: string, body: MessageRequest) =>
  callApi('post', '/consultations/{id}/messages', { path: { id }, body })

export const closeConsultation = (id: string) =>
  callApi('post', '/consultations/{id}/close', { path: { id } })

export const declineConsultation = (id: string, reason: string) =>
  callApi('post', '/consultations/{id}/decline', { path: { id }, body: { reason } })

export const makeOffer = (id: string, body: MakeOfferRequest) =>
  callApi('post', '/consultations/{id}/offers', { path: { id }, body })

export const answerOffer = (id: string, offerId: string, answer: OfferAnswer) =>
  callApi('post', `/consultations/{id}/offers/{offer_id}/${answer}`, {
    path: { id, offer_id: offerId },
  })
