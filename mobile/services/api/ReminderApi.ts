import { callApi } from '@/services/apiClient'
import type { PatchedUpdateReminderRequest, ReminderRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export const listReminders = (query: QueryOf<'/reminders'>) =>
  callApi('get', '/reminders', { query })

export const createReminder = (body: ReminderRequest) => callApi('post', '/reminders', { body })

export const updateReminder = (id: string, body: PatchedUpdateReminderRequest) =>
  callApi('patch', '/reminders/{id}', { path: { id }, body })

export const deleteReminder = (id: string) => callApi('delete', '/reminders/{id}', { path: { id } })
