import { httpClient } from '@/services/httpClient'
import type { AccessToken, RefreshTokenRequest } from '@/types/api.generated'
import { ApiError } from '@/utils/errors'

interface TokenSession {
  access: string
  refresh: string
  onRefreshed: (access: string) => void
  onRefused: () => void
  pendingRefresh?: Promise<void>
}

let currentSession: TokenSession | null = null

export const setTokenSession = (session: TokenSession | null): void => {
  currentSession = session
}

export const getTokenSession = (): TokenSession | null => currentSession

const requestAccessToken = async (session: TokenSession): Promise<void> => {
  try {
    const body: RefreshTokenRequest = { refresh: session.refresh }
    session.access = (await httpClient.post<AccessToken>('/auth/refresh', body)).data.access
    if (session === currentSession) {
      session.onRefreshed(session.access)
    }
  } catch (error) {
    // Only the server's refusal signs the user out. A network failure does not.
    if (error instanceof ApiError && error.status === 401 && session === currentSession) {
      session.onRefused()
    }
    throw error
  } finally {
    session.pendingRefresh = undefined
  }
}

/** Replaces `rejectedToken`. All callers that hold that token share one request. */
export const refreshAccessToken = async (
  session: TokenSession,
  rejectedToken: string,
): Promise<void> => {
  if (session.access === rejectedToken) {
    session.pendingRefresh ??= requestAccessToken(session)
    await session.pendingRefresh
  }
}
