import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

import { getActiveLanguage, subscribeToLanguage } from '@/lang/translate'
import type { Language } from '@/types/api.generated'

const subscribeToOnline = (listener: () => void): (() => void) => onlineManager.subscribe(listener)

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener)

/** False without signal, and also when there is signal but the server cannot be reached. */
export const useIsOnline = (): boolean =>
  useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline())

export const useIsForeground = (): boolean =>
  useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused())

export const useLanguage = (): Language =>
  useSyncExternalStore(subscribeToLanguage, getActiveLanguage)
