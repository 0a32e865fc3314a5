import { useMutation, useQueryClient } from '@tanstack/react-query'

import { invalidateScopes, type QueryScope } from '@/services/queryCache'

/** The scopes that a change to each resource outdates, whether we made it or were told of it. */
export const AFFECTED_SCOPES = {
  account: ['account', 'dashboard', 'kyc'],
  agreement: ['agreements', 'dashboard', 'portfolio'],
  payment: ['payments', 'agreements', 'dashboard', 'portfolio'],
  consultation: ['consultations', 'companies', 'dashboard', 'portfolio'],
  inspection: ['inspections', 'portfolio'],
  notification: ['notifications', 'kyc'],
} satisfies Record<string, QueryScope[]>

/** Refetches `scopes` after the write, also after a failure: its response may have been lost. */
export const useWrite = <Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  scopes: QueryScope[],
): ((input: Input) => Promise<Result>) => {
  const client = useQueryClient()
  return useMutation({ mutationFn: write, onSettled: () => invalidateScopes(client, scopes) })
    .mutateAsync
}
