import { onlineManager } from '@tanstack/react-query'

import type { Records } from '@/dev/fakeRoutes'
import { FakeServer } from '@/dev/fakeServer'
import { FakeSocket } from '@/dev/FakeSocket'
import { httpClient, setApiUrl } from '@/services/httpClient'

export const TEST_API_URL = 'https://api.test'

export const startFakeServer = (records?: Partial<Records>): FakeServer => {
  const server = new FakeServer(records)
  setApiUrl(TEST_API_URL)
  httpClient.defaults.adapter = server.adapter
  Object.assign(globalThis, { WebSocket: FakeSocket })
  onlineManager.setOnline(true)
  return server
}
