import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react'

import { useIsOnline } from '@/context/appState'
import { useDeviceServices } from '@/context/DeviceContext'
import { setTokenSession } from '@/services/accessToken'
import { probeServer } from '@/services/connectivity'
import { deleteKycDraft } from '@/services/kycDraftStore'
import { createUserCache, type UserCache } from '@/services/queryCache'
import * as sessionStore from '@/services/sessionStore'
import type { Credentials } from '@/types/api.generated'

interface Session {
  userId: string
  cache: UserCache
  signOut: () => Promise<void>
}

interface SessionState {
  session: Session | null
  signIn: (credentials: Credentials) => Promise<void>
}

const SessionContext = createContext<SessionState | null>(null)

export const SessionProvider = ({ children }: { children: ReactNode }) => {
  const services = useDeviceServices()
  const { secureStorage } = services
  const isOnline = useIsOnline()
  // Undefined until the stored session has been read.
  const [session, setSession] = useState<Session | null>()

  const openSession = useCallback(
    (stored: sessionStore.StoredSession): Session => {
      const cache = createUserCache(stored.userId)
      const signOut = async (): Promise<void> => {
        setTokenSession(null)
        await sessionStore.retireSession(secureStorage, stored.refresh)
        await Promise.all([cache.erase(), deleteKycDraft(services)])
        services.deleteSharedFiles()
        setSession(null)
      }
      setTokenSession({
        ...stored,
        onRefreshed: (access) =>
          void sessionStore.saveSession(secureStorage, { ...stored, access }),
        onRefused: () => void signOut(),
      })
      return { userId: stored.userId, cache, signOut }
    },
    [services, secureStorage],
  )

  useEffect(() => {
    void sessionStore
      .loadSession(secureStorage)
      .then((stored) => setSession(stored && openSession(stored)))
  }, [secureStorage, openSession])

  useEffect(() => {
    if (isOnline && session !== undefined) {
      sessionStore.revokeRetiredSession(secureStorage).catch(probeServer)
    }
  }, [isOnline, session, secureStorage])

  const signIn = async ({ user, access, refresh }: Credentials): Promise<void> => {
    const stored = { userId: user.id, access, refresh }
    // On iOS, another user's draft can outlive an uninstall.
    await deleteKycDraft(services)
    await sessionStore.saveSession(secureStorage, stored)
    const newSession = openSession(stored)
    newSession.cache.client.setQueryData(['account'], user)
    setSession(newSession)
  }

  if (session === undefined) {
    return null
  }
  return <SessionContext value={{ session, signIn }}>{children}</SessionContext>
}

export const useSession = (): SessionState => {
  const state = use(SessionContext)
  if (!state) {
    throw new Error('useSession requires a SessionProvider')
  }
  return state
}
