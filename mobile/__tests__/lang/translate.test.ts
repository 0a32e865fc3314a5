import { getLocales } from 'expo-localization'

import en from '@/lang/en'
import lg from '@/lang/lg'
import sw from '@/lang/sw'
import { getDeviceLanguage } from '@/lang/translate'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))

const mapKeysToPlaceholders = (texts: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, (text.match(/%\{\w+\}/g) ?? []).sort()]),
  )

test.each(Object.entries({ lg, sw }))('%s has every English key and placeholder', (_, texts) => {
  expect(mapKeysToPlaceholders(texts)).toEqual(mapKeysToPlaceholders(en))
})

test.each([
  [['fr', 'sw', 'en'], 'sw'],
  [['fr'], 'en'],
])('the phone languages %j select %s', (languageCodes, expected) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }))
  jest.mocked(getLocales).mockReturnValue(locales as never)

  expect(getDeviceLanguage()).toBe(expected)
})
