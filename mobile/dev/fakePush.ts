import type { PushPayload, PushService, Unsubscribe } from '@/types/deviceServices'

interface FakePush extends PushService {
  sentPushes: PushPayload[]
  sendPush: (payload: PushPayload) => void
  /** A tap before the app has subscribed is kept, as on a cold start. */
  tapPush: (payload: PushPayload) => void
  changeToken: (token: string) => void
}

const addListener = <Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe => {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

/** A null `token` acts as denied permission. */
export const createFakePush = (token: string | null): FakePush => {
  const receiveListeners = new Set<(payload: PushPayload) => void>()
  const openListeners = new Set<(payload: PushPayload) => void>()
  const tokenListeners = new Set<(token: string) => void>()
  const sentPushes: PushPayload[] = []
  const unhandledTaps: PushPayload[] = []

  return {
    platform: 'android',
    sentPushes,
    register: () => Promise.resolve(token),
    onReceive: (listener) => addListener(receiveListeners, listener),
    onTokenChange: (listener) => addListener(tokenListeners, listener),
    onOpen: (listener) => {
      unhandledTaps.splice(0).forEach(listener)
      return addListener(openListeners, listener)
    },
    sendPush: (payload) => {
      sentPushes.push(payload)
      receiveListeners.forEach((listener) => listener(payload))
    },
    tapPush: (payload) => {
      if (openListeners.size === 0) {
        unhandledTaps.push(payload)
      }
      openListeners.forEach((listener) => listener(payload))
    },
    changeToken: (newToken) => tokenListeners.forEach((listener) => listener(newToken)),
  }
}
