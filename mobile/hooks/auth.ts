import { useSession } from '@/context/SessionContext'
import { useWrite } from '@/hooks/useWrite'
import * as AuthApi from '@/services/api/AuthApi'
import type { VerifyCodeRequest } from '@/types/api.generated'

export const useSendSignInCode = () => useWrite(AuthApi.sendSignInCode, [])

export const useSignIn = () => {
  const { signIn } = useSession()
  return async (body: VerifyCodeRequest) => signIn(await AuthApi.verifySignInCode(body))
}

export const useSignOut = () => {
  const { session } = useSession()
  return async () => session?.signOut()
}

export const useSignOutEverywhere = () => {
  const signOut = useSignOut()
  return async () => {
    await AuthApi.revokeAllSessions()
    await signOut()
  }
}
