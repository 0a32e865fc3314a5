import { UTCDateMini } from '@date-fns/utc/date/mini'
import { addHours } from 'date-fns/addHours'
import { lightFormat } from 'date-fns/lightFormat'

import { translate } from '@/lang/translate'

export const KAMPALA_TIME_ZONE = 'Africa/Kampala'
// Uganda has no daylight saving time, so no time zone data is needed from the phone.
const KAMPALA_OFFSET_HOURS = 3

/** A timestamp, or a `yyyy-MM-dd` date. */
type DateInput = Date | number | string

const toKampalaClock = (value: DateInput): Date =>
  addHours(new UTCDateMini(value), KAMPALA_OFFSET_HOURS)

export const toIsoDate = (value: DateInput): string =>
  lightFormat(toKampalaClock(value), 'yyyy-MM-dd')

export const formatDate = (value: DateInput): string => {
  const clock = toKampalaClock(value)
  const monthName = translate('MONTH_NAMES').split(' ')[clock.getMonth()]
  return [clock.getDate(), monthName, clock.getFullYear()].join('\u00a0')
}

export const formatTime = (value: DateInput): string => lightFormat(toKampalaClock(value), 'HH:mm')

export const formatDateTime = (value: DateInput): string =>
  `${formatDate(value)}, ${formatTime(value)}`

export const formatDaysLate = (days: number): string =>
  days === 1 ? translate('ONE_DAY_LATE') : translate('DAYS_LATE', { days })

export const formatDaysBefore = (days: number): string => {
  if (days === 0) {
    return translate('ON_DUE_DATE')
  }
  return days === 1 ? translate('ONE_DAY_BEFORE') : translate('DAYS_BEFORE', { days })
}

/** Returns the moment today at which Kampala's clocks show `timeOfDay` (`HH:mm`). */
export const parseTimeOfDay = (timeOfDay: string): Date =>
  addHours(new Date(`${toIsoDate(Date.now())}T${timeOfDay}:00Z`), -KAMPALA_OFFSET_HOURS)

export const getStartOfMonth = (): Date => new Date(`${toIsoDate(Date.now()).slice(0, 8)}01`)
