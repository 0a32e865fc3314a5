import { formatDate, formatDateTime, formatTime, parseTimeOfDay } from '@/utils/dates'

test('a timestamp is shown in Kampala time', () => {
  expect(formatDateTime('2027-02-15T21:30:00Z')).toBe('16\u00a0Feb\u00a02027, 00:30')
})

test('a due date keeps its day', () => {
  expect(formatDate('2028-02-29')).toBe('29\u00a0Feb\u00a02028')
})

test.each(['00:00', '09:00', '23:59'])('the time of day %s survives a round trip', (time) => {
  expect(formatTime(parseTimeOfDay(time))).toBe(time)
})
