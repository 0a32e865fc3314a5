import { callApi, downloadBytes } from '@/services/apiClient'
import type {
  PatchedUpdateAccountRequest,
  SendCodeRequest,
  VerifyCodeRequest,
} from '@/types/api.generated'

export const getAccount = () => callApi('get', '/me', {})

export const updateAccount = (body: PatchedUpdateAccountRequest) =>
  callApi('patch', '/me', { body })

export const sendContactCode = (body: SendCodeRequest) =>
  callApi('post', '/me/contact/code', { body })

export const changeContact = (body: VerifyCodeRequest) => callApi('post', '/me/contact', { body })

export const recordPrivacyConsent = () => callApi('post', '/me/privacy-consent', {})

export const getDeletionRequest = () => callApi('get', '/me/deletion-request', {})

export const requestDeletion = () => callApi('post', '/me/deletion-request', {})

export const withdrawDeletionRequest = () => callApi('delete', '/me/deletion-request', {})

export const downloadPersonalData = () => downloadBytes('/me/export', {})

export const getSupportContacts = () => callApi('get', '/support', {})
