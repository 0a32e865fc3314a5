import { QueryClientProvider } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useState, type ReactNode } from 'react'

import { useSession } from '@/context/SessionContext'
import { createQueryClient } from '@/services/queryCache'

interface QueryProviderProps {
  children: ReactNode
}

/** Each session has its own cache, so a late response can never reach the next user. */
const QueryProvider = ({ children }: QueryProviderProps) => {
  const { session } = useSession()
  const [signedOutClient] = useState(createQueryClient)

  if (!session) {
    return <QueryClientProvider client={signedOutClient}>{children}</QueryClientProvider>
  }
  const { client, persistOptions } = session.cache
  return (
    <PersistQueryClientProvider
      key={session.userId}
      client={client}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  )
}

export default QueryProvider
