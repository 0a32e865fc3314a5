import { getTokenSession, refreshAccessToken } from '@/services/accessToken'
import { probeServer } from '@/services/connectivity'
import { httpClient } from '@/services/httpClient'
import type { Unsubscribe } from '@/types/deviceServices'

const UNAUTHORIZED_CLOSE_CODE = 4401
const FIRST_RETRY_DELAY_MS = 1_000
const MAX_RETRY_DELAY_MS = 60_000

interface EventListeners {
  /** The resource `connection` is the server's confirmation that events will now arrive. */
  onChange: (resource: string) => void
  onClose: () => void
}

/** Jitter keeps phones from reconnecting together after a server restart. */
const getRetryDelay = (failureCount: number): number =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2)

/** Opens the socket of change hints, and reopens it with backoff until unsubscribed. */
export const subscribeToChanges = ({ onChange, onClose }: EventListeners): Unsubscribe => {
  let socket: WebSocket | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0

  const openSocket = (): void => {
    const session = getTokenSession()
    if (!session) {
      return
    }
    const token = session.access
    socket = new WebSocket(httpClient.getUri({ url: '/ws/events' }).replace(/^http/, 'ws'))
    socket.onopen = () => socket?.send(token)
    socket.onmessage = ({ data }) => {
      failureCount = 0
      onChange((JSON.parse(data as string) as { resource: string }).resource)
    }
    socket.onclose = ({ code }) => {
      onClose()
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        refreshAccessToken(session, token).catch(probeServer)
      } else if (failureCount === 0) {
        void probeServer()
      }
      retryTimer = setTimeout(openSocket, getRetryDelay(failureCount))
      failureCount += 1
    }
  }
  openSocket()

  return () => {
    clearTimeout(retryTimer)
    if (socket) {
      socket.onmessage = null
      socket.onclose = null
      socket.close()
    }
    onClose()
  }
}
