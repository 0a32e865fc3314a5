import { create, isAxiosError, type AxiosError } from 'axios'

import { translate } from '@/lang/translate'
import type { Error as ErrorBody } from '@/types/api.generated'
import { ApiError } from '@/utils/errors'

const REQUEST_TIMEOUT_MS = 15_000
export const TRANSFER_TIMEOUT_MS = 180_000

/** Unauthenticated. On a phone it uses XMLHttpRequest, which can upload a file by its URI. */
export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
})

export const setApiUrl = (url: string): void => {
  httpClient.defaults.baseURL = url
}

const readErrorBody = ({ response, code }: AxiosError): ErrorBody => {
  if (String(response?.headers['content-type']).startsWith('application/json')) {
    const data = response?.data
    // A download asks for bytes, and gets its error as bytes too.
    return (
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
    ) as ErrorBody
  }
  return code === 'ETIMEDOUT'
    ? { code: 'timeout', message: translate('ERROR_TIMEOUT'), fields: {} }
    : { code: 'unreachable', message: translate('ERROR_UNREACHABLE'), fields: {} }
}

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  throw isAxiosError(error) ? new ApiError(readErrorBody(error), error.response?.status) : error
})
