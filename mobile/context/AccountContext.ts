import { createContext, use } from 'react'

import type { Account } from '@/types/api.generated'

export const AccountContext = createContext<Account | null>(null)

export const useAccount = (): Account => {
  const account = use(AccountContext)
  if (!account) {
    throw new Error('useAccount requires an AccountContext provider')
  }
  return account
}

/** The id of the signed-in agent's company. */
export const useEmployerId = (): string => {
  const { company_id, role } = useAccount()
  if (!company_id) {
    throw new Error(`useEmployerId requires an agent, received role=${role}`)
  }
  return company_id
}
