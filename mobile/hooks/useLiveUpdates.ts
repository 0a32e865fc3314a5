import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { useIsForeground, useIsOnline } from '@/context/appState'
import { AFFECTED_SCOPES } from '@/hooks/useWrite'
import { subscribeToChanges } from '@/services/eventSocket'
import { invalidateScopes, type QueryScope } from '@/services/queryCache'

// One settlement sends several hints. Batching them refetches each query once.
const BATCH_DELAY_MS = 80

export const LIVE_SCOPES = [...new Set<QueryScope>(Object.values(AFFECTED_SCOPES).flat())]

// Hints sent while the socket was closed are lost, so a new connection outdates everything.
const SCOPES_BY_RESOURCE: Record<string, QueryScope[]> = {
  ...AFFECTED_SCOPES,
  connection: LIVE_SCOPES,
}

/** Refetches on the server's hints while in the foreground. Returns whether the socket is open. */
export const useLiveUpdates = (): boolean => {
  const client = useQueryClient()
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()
  const [isSocketOpen, setIsSocketOpen] = useState(false)

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return
    }
    const pendingScopes = new Set<QueryScope>()
    const flushScopes = (): void => {
      invalidateScopes(client, pendingScopes)
      pendingScopes.clear()
    }
    return subscribeToChanges({
      onChange: (resource) => {
        setIsSocketOpen(true)
        SCOPES_BY_RESOURCE[resource]?.forEach((scope) => pendingScopes.add(scope))
        setTimeout(flushScopes, BATCH_DELAY_MS)
      },
      onClose: () => setIsSocketOpen(false),
    })
  }, [client, isOnline, isForeground])

  return isSocketOpen
}
