import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { colors } from '@/config/theme'
import { useIsOnline } from '@/context/appState'
import type { QueryState } from '@/types/queryState'

/** Pull to refresh. Its spinner ignores background refetches, and stops when the network drops. */
export const useRefreshControl = (
  query?: QueryState,
): ReactElement<RefreshControlProps> | undefined => {
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!query) {
    return undefined
  }
  const handleRefresh = () => {
    setIsRefreshing(true)
    void query.refetch().finally(() => setIsRefreshing(false))
  }
  return (
    <RefreshControl
      colors={[colors.primary]}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
    />
  )
}
