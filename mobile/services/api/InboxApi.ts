import { callApi } from '@/services/apiClient'
import type { DeviceRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export const listNotifications = (query: QueryOf<'/notifications'>) =>
  callApi('get', '/notifications', { query })

export const getUnreadCount = () => callApi('get', '/notifications/unread-count', {})

export const markRead = (id: string) =>
  callApi('post', '/notifications/{id}/read', { path: { id } })

export const markAllRead = () => callApi('post', '/notifications/read-all', {})

export const registerDevice = (body: DeviceRequest) => callApi('post', '/devices', { body })
