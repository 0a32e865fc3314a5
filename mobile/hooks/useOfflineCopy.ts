import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useAccount } from '@/context/AccountContext'
import { useIsOnline } from '@/context/appState'
import { useSupportContacts } from '@/hooks/account'
import { buildAgreementQuery, dashboardQuery, ownAgreementsQuery } from '@/hooks/agreements'
import { buildPaymentsQuery } from '@/hooks/payments'

const prefetchLoans = async (client: QueryClient): Promise<void> => {
  await client.prefetchQuery(ownAgreementsQuery)
  await client.prefetchInfiniteQuery(buildPaymentsQuery({}))
  for (const { id } of client.getQueryData(ownAgreementsQuery.queryKey) ?? []) {
    await client.prefetchQuery(buildAgreementQuery(id))
    await client.prefetchInfiniteQuery(buildPaymentsQuery({ agreement: id }))
  }
}

/** Fetches what a buyer may need offline but has not opened, whenever the Dashboard changes. */
export const useOfflineCopy = (): void => {
  const client = useQueryClient()
  const isOnline = useIsOnline()
  const { data: dashboard } = useQuery({
    ...dashboardQuery,
    enabled: useAccount().role === 'buyer',
  })
  useSupportContacts()

  useEffect(() => {
    if (dashboard && isOnline) {
      void prefetchLoans(client)
    }
  }, [client, dashboard, isOnline])
}
