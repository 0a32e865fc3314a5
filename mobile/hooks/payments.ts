import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { use, useState } from 'react'

import { SocketContext } from '@/context/SocketContext'
import { buildPagedQuery, usePagedQuery } from '@/hooks/usePagedQuery'
import { AFFECTED_SCOPES, useWrite } from '@/hooks/useWrite'
import * as PaymentApi from '@/services/api/PaymentApi'
import { invalidateScopes } from '@/services/queryCache'
import type { CreatePaymentRequest, PaymentDetail } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'
import { getPollInterval } from '@/utils/payments'

const SCOPES = AFFECTED_SCOPES.payment

export const buildPaymentsQuery = (filters: QueryOf<'/payments'>) =>
  buildPagedQuery(['payments', 'list'], PaymentApi.listPayments, filters)

export const usePayments = (filters: QueryOf<'/payments'>) =>
  useInfiniteQuery(buildPaymentsQuery(filters))

export const usePayment = (id: string) => {
  const isSocketOpen = use(SocketContext)
  return useQuery({
    queryKey: ['payments', id],
    queryFn: async ({ client, queryKey }) => {
      const previous = client.getQueryData<PaymentDetail>(queryKey)
      const payment = await PaymentApi.getPayment(id)
      // With no socket, this poll is the only sign that the balances have changed.
      if (previous && previous.status !== payment.status) {
        invalidateScopes(client, AFFECTED_SCOPES.agreement)
        void client.invalidateQueries({ queryKey: ['payments', 'list'] })
      }
      return payment
    },
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data ? getPollInterval(state.data, isSocketOpen) : false,
  })
}

export const usePaymentOptions = (agreementId: string) =>
  useQuery({
    queryKey: ['agreements', agreementId, 'payment-options'],
    queryFn: () => PaymentApi.getPaymentOptions(agreementId),
    staleTime: 0,
  })

/** Sending the same input again reuses its key, so a retry after a lost response charges once. */
export const useCreatePayment = () => {
  const client = useQueryClient()
  const [idempotencyKeys] = useState(() => new Map<string, string>())
  return useWrite(async (body: CreatePaymentRequest) => {
    const input = JSON.stringify(body)
    const idempotencyKey = idempotencyKeys.get(input) ?? randomUUID()
    idempotencyKeys.set(input, idempotencyKey)
    const payment = await PaymentApi.createPayment(body, idempotencyKey)
    client.setQueryData(['payments', payment.id], payment)
    return payment
  }, SCOPES)
}

export const useCancelCashRequest = (id: string) =>
  useWrite(() => PaymentApi.cancelCashRequest(id), SCOPES)

export const useRecordCash = () => useWrite(PaymentApi.recordCash, SCOPES)

export const useReversePayment = (id: string) =>
  useWrite((reason: string) => PaymentApi.reversePayment(id, reason), SCOPES)

export const usePaymentExceptions = (isOpen?: boolean) =>
  usePagedQuery(['payments', 'exceptions'], PaymentApi.listExceptions, { is_open: isOpen })

export const useCloseException = (id: string) =>
  useWrite((note: string) => PaymentApi.closeException(id, note), SCOPES)
