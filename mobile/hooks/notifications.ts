import { useQuery } from '@tanstack/react-query'

import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useWrite } from '@/hooks/useWrite'
import * as InboxApi from '@/services/api/InboxApi'

export const useNotifications = () =>
  usePagedQuery(['notifications', 'list'], InboxApi.listNotifications, {})

export const useUnreadCount = (): number =>
  useQuery({ queryKey: ['notifications', 'unread'], queryFn: InboxApi.getUnreadCount }).data
    ?.unread_count ?? 0

/** A failure is not reported: the notification just stays unread. */
export const useMarkRead = () => {
  const markRead = useWrite(InboxApi.markRead, ['notifications'])
  return (id: string): void => void markRead(id).catch(() => undefined)
}

export const useMarkAllRead = () => useWrite(InboxApi.markAllRead, ['notifications'])
