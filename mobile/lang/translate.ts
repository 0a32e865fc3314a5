import { getLocales } from 'expo-localization'
import { I18n } from 'i18n-js'

import en from '@/lang/en'
import lg from '@/lang/lg'
import sw from '@/lang/sw'
import type { Language } from '@/types/api.generated'

export type TextKey = keyof typeof en

export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'lg', label: 'Luganda' },
  { value: 'sw', label: 'Kiswahili' },
]

const catalog = new I18n({ en, lg, sw }, { enableFallback: true })

export const translate = (key: TextKey, values?: Record<string, string | number>): string =>
  catalog.t(key, values)

/** Upper-cases an API enum value and keeps its type, so a key built from it is type-checked. */
export const toKeySuffix = <Value extends string>(value: Value): Uppercase<Value> =>
  value.toUpperCase() as Uppercase<Value>

export const getActiveLanguage = (): Language => catalog.locale as Language

export const activateLanguage = (language: Language): void => {
  catalog.locale = language
}

export const subscribeToLanguage = (listener: () => void): (() => void) =>
  catalog.onChange(listener)

/** Returns the first of the phone's languages that the app has, or English. */
export const getDeviceLanguage = (): Language => {
  const supported = getLocales().flatMap(({ languageCode }) =>
    LANGUAGE_OPTIONS.filter(({ value }) => value === languageCode),
  )
  return supported[0]?.value ?? 'en'
}
