import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useWrite } from '@/hooks/useWrite'
import * as AccountApi from '@/services/api/AccountApi'
import type { Account } from '@/types/api.generated'

/** For writes that return the account, which then needs no refetch. */
const useAccountWrite = <Input = void>(write: (input: Input) => Promise<Account>) => {
  const client = useQueryClient()
  return async (input: Input) => {
    client.setQueryData(['account'], await write(input))
  }
}

export const useAccountQuery = () =>
  useQuery({ queryKey: ['account'], queryFn: AccountApi.getAccount })

export const useUpdateAccount = () => useAccountWrite(AccountApi.updateAccount)

export const useSendContactCode = () => useWrite(AccountApi.sendContactCode, [])

export const useChangeContact = () => useAccountWrite(AccountApi.changeContact)

export const useRecordPrivacyConsent = () => useAccountWrite(AccountApi.recordPrivacyConsent)

export const useDeletionRequest = (requestedAt: string) =>
  useQuery({
    queryKey: ['account', 'deletion', requestedAt],
    queryFn: AccountApi.getDeletionRequest,
  })

export const useRequestDeletion = () => useWrite(AccountApi.requestDeletion, ['account'])

export const useWithdrawDeletionRequest = () =>
  useWrite(AccountApi.withdrawDeletionRequest, ['account'])

export const useSupportContacts = () =>
  useQuery({
    queryKey: ['support'],
    queryFn: AccountApi.getSupportContacts,
    staleTime: 24 * 60 * 60_000,
  })
