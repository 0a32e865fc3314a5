import { useQuery } from '@tanstack/react-query'

import { useWrite } from '@/hooks/useWrite'
import * as ReminderApi from '@/services/api/ReminderApi'
import { fetchAllPages } from '@/services/pagination'
import type { ReminderRequest } from '@/types/api.generated'

export const useReminders = (agreement?: string) =>
  useQuery({
    queryKey: ['reminders', agreement],
    queryFn: () => fetchAllPages((cursor) => ReminderApi.listReminders({ agreement, cursor })),
  })

/** Creates a reminder when `id` is undefined. */
export const useSaveReminder = (id?: string) =>
  useWrite(
    (body: ReminderRequest) =>
      id ? ReminderApi.updateReminder(id, body) : ReminderApi.createReminder(body),
    ['reminders'],
  )

export const useDeleteReminder = () => useWrite(ReminderApi.deleteReminder, ['reminders'])
