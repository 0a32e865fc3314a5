import AsyncStorage from '@react-native-async-storage/async-storage'

import * as AuthApi from '@/services/api/AuthApi'
import type { SecureStorage } from '@/types/deviceServices'

export interface StoredSession {
  userId: string
  access: string
  refresh: string
}

const SESSION_KEY = 'session'
const REVOCATION_KEY = 'pending-revocation'
const INSTALLED_KEY = 'has-signed-in'

export const loadSession = async (storage: SecureStorage): Promise<StoredSession | null> => {
  // The iOS keychain outlives an uninstall. AsyncStorage does not.
  if (!(await AsyncStorage.getItem(INSTALLED_KEY))) {
    return null
  }
  // Android cannot decrypt a value after its key is lost, which amounts to being signed out.
  const json = await storage.getItem(SESSION_KEY).catch(() => null)
  return json ? (JSON.parse(json) as StoredSession) : null
}

export const saveSession = async (
  storage: SecureStorage,
  session: StoredSession,
): Promise<void> => {
  await storage.setItem(SESSION_KEY, JSON.stringify(session))
  await AsyncStorage.setItem(INSTALLED_KEY, 'true')
}

/** Forgets the session, but keeps its refresh token until the server has revoked it. */
export const retireSession = async (storage: SecureStorage, refresh: string): Promise<void> => {
  await storage.setItem(REVOCATION_KEY, refresh)
  await storage.removeItem(SESSION_KEY)
}

/** Completes a sign-out, which also stops that user's pushes. After a failure, call it again. */
export const revokeRetiredSession = async (storage: SecureStorage): Promise<void> => {
  const refresh = await storage.getItem(REVOCATION_KEY)
  if (refresh) {
    await AuthApi.revokeSession({ refresh })
    await storage.removeItem(REVOCATION_KEY)
  }
}
