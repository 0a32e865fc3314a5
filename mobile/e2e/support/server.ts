import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { create, isAxiosError, type AxiosInstance } from 'axios'

import { API_URL, SERVER_ENVIRONMENT } from '@/e2e/support/environment'
import type { Page } from '@/types/operations'

export const createApiClient = (accessToken?: string): AxiosInstance => {
  const client = create({
    baseURL: API_URL,
    proxy: false,
    headers: { Authorization: accessToken && `Bearer ${accessToken}`, Connection: 'close' },
  })
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) && error.response
      ? new Error(`${error.config?.url} returned ${JSON.stringify(error.response.data)}`)
      : error
  })
  return client
}

export const publicApi = createApiClient()

export const runManagementCommand = (...commandArguments: string[]): string =>
  execFileSync('poetry', ['run', 'python', '-m', 'dev.manage', ...commandArguments], {
    cwd: path.resolve(__dirname, '../../../backend'),
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    encoding: 'utf8',
  })

/** Returns the texts sent to a phone number, e-mail address or push token, newest first. */
export const listSentTexts = async (recipient: string): Promise<string[]> => {
  const { data } = await publicApi.get<Page<{ text: string }>>('/dev/outbox', {
    params: { recipient },
  })
  return data.results.map(({ text }) => text)
}

export const readSignInCode = async (contact: string): Promise<string> => {
  const [text = ''] = await listSentTexts(contact)
  return /\d{6}/.exec(text)?.[0] ?? ''
}

/** Decides a charge at the fake provider, which then calls back. */
export const decideCharge = (paymentId: string, status: 'success' | 'failed') =>
  publicApi.post(`/dev/charges/${paymentId}/result`, { status })

export const runJob = (name: string, now: string) => publicApi.post(`/dev/jobs/${name}`, { now })
