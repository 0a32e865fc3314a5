import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { useDeviceServices } from '@/context/DeviceContext'
import { useMarkRead } from '@/hooks/notifications'
import { LIVE_SCOPES } from '@/hooks/useLiveUpdates'
import * as InboxApi from '@/services/api/InboxApi'
import { invalidateScopes } from '@/services/queryCache'
import type { PushPayload } from '@/types/deviceServices'
import type { Destination } from '@/types/navigation'
import { getNotificationDestination } from '@/utils/notifications'

/** Null when permission is denied. Read again on each return from the phone's settings. */
export const usePushToken = (): string | null | undefined => {
  const { push } = useDeviceServices()
  return useQuery({
    queryKey: ['push', 'token'],
    queryFn: push.register,
    networkMode: 'always',
    staleTime: 0,
  }).data
}

/** Registers the device, refetches when a push arrives, and calls `onOpen` when one is tapped. */
export const usePushNotifications = (onOpen: (destination: Destination) => void): void => {
  const { push } = useDeviceServices()
  const client = useQueryClient()
  const markRead = useMarkRead()
  const token = usePushToken()

  // A query, although it posts: registration is idempotent and must resume after a network failure.
  useQuery({
    queryKey: ['push', 'device', token],
    queryFn: token
      ? () => InboxApi.registerDevice({ push_token: token, platform: push.platform })
      : skipToken,
    staleTime: Infinity,
  })

  const handleOpen = useEffectEvent((payload: PushPayload) => {
    invalidateScopes(client, LIVE_SCOPES)
    markRead(payload.notification_id)
    onOpen(getNotificationDestination(payload.kind, payload.target_id))
  })

  useEffect(() => push.onOpen((payload) => handleOpen(payload)), [push])
  useEffect(() => push.onReceive(() => invalidateScopes(client, LIVE_SCOPES)), [push, client])
  useEffect(
    () => push.onTokenChange((newToken) => client.setQueryData(['push', 'token'], newToken)),
    [push, client],
  )
}
