import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'

import { createRecords, createRoutes, type Records } from '@/dev/fakeRoutes'
import { FakeSocket } from '@/dev/FakeSocket'
import type { Error as ErrorBody } from '@/types/api.generated'
import type { Method } from '@/types/operations'

type Handler = (request: { id: string; body: unknown }) => unknown

interface ReceivedRequest {
  /** For example `POST /payments`. */
  route: string
  query: unknown
  headers: Record<string, unknown>
  body: unknown
}

interface Reply {
  status: number
  data: unknown
}

const UNAUTHORIZED: ErrorBody = { code: 'not_authenticated', message: 'Sign in.', fields: {} }

/** An in-memory API for the screen tests. Set `adapter` as the HTTP client's adapter. */
export class FakeServer {
  readonly records: Records
  readonly requests: ReceivedRequest[] = []
  readonly expiredTokens = new Set<string>()
  isReachable = true
  private readonly failures = new Map<string, Reply | 'timeout'>()

  constructor(records: Partial<Records> = {}) {
    this.records = { ...createRecords(), ...records }
  }

  readonly adapter: AxiosAdapter = async (config) => {
    await new Promise((resolve) => setTimeout(resolve))
    const { status, data } = this.handleRequest(config)
    const headers = { 'content-type': 'application/json' }
    const response = { status, statusText: '', data: JSON.stringify(data), headers, config }
    if (status >= 400) {
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response)
    }
    return response
  }

  listRequests(route: string): ReceivedRequest[] {
    return this.requests.filter((request) => request.route === route)
  }

  refuseNext(route: string, status: number, error: Partial<ErrorBody> = {}): void {
    this.failures.set(route, {
      status,
      data: { code: 'refused', message: '', fields: {}, ...error },
    })
  }

  timeOutNext(route: string): void {
    this.failures.set(route, 'timeout')
  }

  /** Acts as the provider's callback for every pending payment. */
  triggerCallback(status: 'success' | 'failed', failureMessage = ''): void {
    this.records.payments = this.records.payments.map((payment) =>
      payment.status === 'pending'
        ? { ...payment, status, failure_message: failureMessage }
        : payment,
    )
    FakeSocket.broadcastChange('payment')
  }

  private handleRequest(config: InternalAxiosRequestConfig<unknown>): Reply {
    const { method = 'get', url = '', headers, data } = config
    const route = `${method.toUpperCase()} ${url}`
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data
    if (!this.isReachable) {
      throw new AxiosError('Unreachable', AxiosError.ERR_NETWORK, config)
    }
    this.requests.push({ route, query: config.params, headers, body })

    const failure = this.failures.get(route)
    this.failures.delete(route)
    if (failure === 'timeout') {
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)
    }
    if (this.expiredTokens.has(String(headers.Authorization).replace('Bearer ', ''))) {
      return { status: 401, data: UNAUTHORIZED }
    }
    return failure ?? this.callRoute(method as Method, url, body)
  }

  private callRoute(method: Method, url: string, body: unknown): Reply {
    for (const [template, handler] of Object.entries(createRoutes(this.records)[method] ?? {})) {
      const match = new RegExp(`^${template.replace('{id}', '([^/]+)')}$`).exec(url)
      if (match) {
        const data = (handler as Handler)({ id: match[1] ?? '', body })
        return { status: data === undefined ? 204 : 200, data }
      }
    }
    throw new Error(`The fake server has no route for method=${method}, url=${url}`)
  }
}
