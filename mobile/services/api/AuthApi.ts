import { callApi } from '@/services/apiClient'
import type { RefreshTokenRequest, SendCodeRequest, VerifyCodeRequest } from '@/types/api.generated'

export const sendSignInCode = (body: SendCodeRequest) => callApi('post', '/auth/code', { body })

export const verifySignInCode = (body: VerifyCodeRequest) =>
  callApi('post', '/auth/verify', { body })

export const revokeSession = (body: RefreshTokenRequest) =>
  callApi('post', '/auth/sign-out', { body })

export const revokeAllSessions = () => callApi('delete', '/me/sessions', {})
