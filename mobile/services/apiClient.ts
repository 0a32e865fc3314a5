import type { AxiosRequestConfig } from 'axios'

import { getActiveLanguage } from '@/lang/translate'
import { getTokenSession, refreshAccessToken } from '@/services/accessToken'
import { probeServer } from '@/services/connectivity'
import { httpClient, TRANSFER_TIMEOUT_MS } from '@/services/httpClient'
import type { BodyOf, Method, ParametersOf, PathOf, ResultOf } from '@/types/operations'
import { ApiError } from '@/utils/errors'

type RequestOf<M extends Method, P extends PathOf<M>> = ParametersOf<M, P> & { body?: BodyOf<M, P> }

interface RequestParts {
  path?: Record<string, string>
  query?: object
  header?: Record<string, string>
  body?: object
}

export type ProgressListener = (fraction: number) => void

const buildConfig = (method: Method, template: string, request: unknown): AxiosRequestConfig => {
  const { path, query, header, body } = request as RequestParts
  return {
    method,
    url: template.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(path?.[name] ?? ''),
    ),
    params: query,
    headers: { 'Accept-Language': getActiveLanguage(), ...header },
    data: body,
  }
}

const sendOnce = async <Result>(config: AxiosRequestConfig, token?: string): Promise<Result> => {
  const headers = { ...config.headers, Authorization: token && `Bearer ${token}` }
  try {
    return (await httpClient.request<Result>({ ...config, headers })).data
  } catch (error) {
    if (error instanceof ApiError && ['timeout', 'unreachable'].includes(error.body.code)) {
      void probeServer()
    }
    throw error
  }
}

/** A 401 means that the server did nothing, so repeating even a write after a refresh is safe. */
const sendWithRefresh = async <Result>(config: AxiosRequestConfig): Promise<Result> => {
  const session = getTokenSession()
  if (!session) {
    return sendOnce(config)
  }
  const token = session.access
  try {
    return await sendOnce(config, token)
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) {
      throw error
    }
    await refreshAccessToken(session, token)
    return sendOnce(config, session.access)
  }
}

export const callApi = <M extends Method, P extends PathOf<M>>(
  method: M,
  path: P,
  request: RequestOf<M, P>,
): Promise<ResultOf<M, P>> => sendWithRefresh(buildConfig(method, path, request))

export const uploadForm = <P extends PathOf<'post'>>(
  path: P,
  request: RequestOf<'post', P>,
  onProgress: ProgressListener,
): Promise<ResultOf<'post', P>> => {
  const config = buildConfig('post', path, request)
  const form = new FormData()
  for (const [name, value] of Object.entries(config.data as Record<string, Blob | undefined>)) {
    if (value !== undefined) {
      form.append(name, value)
    }
  }
  return sendWithRefresh({
    ...config,
    data: form,
    // Android rejects a form body under axios's default content type.
    headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  })
}

export const downloadBytes = <P extends PathOf<'get'>>(
  path: P,
  request: RequestOf<'get', P>,
): Promise<ArrayBuffer> =>
  sendWithRefresh({
    ...buildConfig('get', path, request),
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  })
