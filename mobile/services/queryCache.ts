import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'

import type { Account } from '@/types/api.generated'
import { ApiError } from '@/utils/errors'

/** The first element of every query key. */
export type QueryScope =
  | 'account'
  | 'agreements'
  | 'audit'
  | 'companies'
  | 'consultations'
  | 'dashboard'
  | 'inspections'
  | 'kyc'
  | 'kycImages'
  | 'notifications'
  | 'payments'
  | 'portfolio'
  | 'push'
  | 'quotes'
  | 'reminders'
  | 'support'
  | 'vehicles'

export type ScopedKey = readonly [QueryScope, ...unknown[]]

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: ScopedKey
  }
}

export interface UserCache {
  client: QueryClient
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>
  erase: () => Promise<void>
}

const STORAGE_KEY = 'query-cache'
const STALE_TIME_MS = 30_000
// Staff keep no borrower's data on their phone.
const STAFF_OFFLINE_SCOPES: QueryScope[] = ['account', 'support']
const BUYER_OFFLINE_SCOPES: QueryScope[] = [
  ...STAFF_OFFLINE_SCOPES,
  'dashboard',
  'agreements',
  'payments',
]

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.body.code === 'unreachable',
      },
      // A write is never queued for later: the user sees it fail and decides.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })

/** Creates one user's cache. What it stores has no expiry, and no other user restores it. */
export const createUserCache = (userId: string): UserCache => {
  const client = createQueryClient()
  for (const scope of BUYER_OFFLINE_SCOPES) {
    client.setQueryDefaults([scope], { gcTime: Infinity })
  }
  const getOfflineScopes = (): QueryScope[] =>
    client.getQueryData<Account>(['account'])?.role === 'buyer'
      ? BUYER_OFFLINE_SCOPES
      : STAFF_OFFLINE_SCOPES

  let isErased = false
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can still be waiting at sign-out.
    setItem: (key: string, value: string) =>
      isErased ? undefined : AsyncStorage.setItem(key, value),
  }

  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY }),
      buster: userId,
      maxAge: Infinity,
      dehydrateOptions: {
        // The default would drop a query whose last refetch failed.
        shouldDehydrateQuery: ({ queryKey, state }) =>
          state.data !== undefined && getOfflineScopes().includes(queryKey[0]),
      },
    },
    erase: () => {
      isErased = true
      return AsyncStorage.removeItem(STORAGE_KEY)
    },
  }
}

export const invalidateScopes = (client: QueryClient, scopes: Iterable<QueryScope>): void => {
  for (const scope of scopes) {
    void client.invalidateQueries({ queryKey: [scope] })
  }
}
