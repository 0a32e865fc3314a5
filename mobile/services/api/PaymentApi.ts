import { callApi, downloadBytes } from '@/services/apiClient'
import type { CreatePaymentRequest, RecordCashRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export const listPayments = (query: QueryOf<'/payments'>) => callApi('get', '/payments', { query })

export const getPayment = (id: string) => callApi('get', '/payments/{id}', { path: { id } })

export const getPaymentOptions = (agreementId: string) =>
  callApi('get', '/agreements/{id}/payment-options', { path: { id: agreementId } })

export const createPayment = (body: CreatePaymentRequest, idempotencyKey: string) =>
  callApi('post', '/payments', { body, header: { 'Idempotency-Key': idempotencyKey } })

export const cancelCashRequest = (id: string) =>
  callApi('post', '/payments/{id}/cancel', { path: { id } })

export const recordCash = (body: RecordCashRequest) => callApi('post', '/cash-receipts', { body })

export const reversePayment = (id: string, reason: string) =>
  callApi('post', '/payments/{id}/reverse', { path: { id }, body: { reason } })

export const downloadReceipt = (id: string) =>
  downloadBytes('/payments/{id}/receipt', { path: { id } })

export const listExceptions = (query: QueryOf<'/payment-exceptions'>) =>
  callApi('get', '/payment-exceptions', { query })

export const closeException = (id: string, note: string) =>
  callApi('post', '/payment-exceptions/{id}/close', { path: { id }, body: { note } })
