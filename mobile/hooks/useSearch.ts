import { useState } from 'react'

import { useDebouncedValue } from '@/hooks/useDebouncedValue'

interface Search {
  /** Props for `SearchField`. */
  field: { value: string; onChangeText: (text: string) => void }
  /** The text to send: debounced, and undefined when blank. */
  term: string | undefined
}

export const useSearch = (): Search => {
  const [value, onChangeText] = useState('')
  return { field: { value, onChangeText }, term: useDebouncedValue(value.trim() || undefined) }
}
