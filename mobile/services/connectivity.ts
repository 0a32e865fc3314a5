import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { httpClient } from '@/services/httpClient'
import type { Unsubscribe } from '@/types/deviceServices'

const PROBE_INTERVAL_MS = 5_000

let isProbing = false

/** Sets the online state from the server's answer. Signal alone is not enough: data can run out. */
export const probeServer = async (): Promise<void> => {
  if (isProbing) {
    return
  }
  isProbing = true
  const response = await httpClient.get('/ping').catch(() => null)
  isProbing = false
  onlineManager.setOnline(response?.status === 204)
}

/** Keeps React Query's online and focus states current. */
export const monitorConnectivity = (): Unsubscribe => {
  // NetInfo's own probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const probeIfOffline = (): void => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      void probeServer()
    }
  }
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false)
    } else {
      probeIfOffline()
    }
  })
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background')
    probeIfOffline()
  })
  const timer = setInterval(probeIfOffline, PROBE_INTERVAL_MS)

  return () => {
    unsubscribeFromNetwork()
    appStateSubscription.remove()
    clearInterval(timer)
  }
}
