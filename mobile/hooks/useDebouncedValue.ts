import { useEffect, useState } from 'react'

const DEBOUNCE_DELAY_MS = 400

/** Returns `value` once it has stopped changing. An object must keep its identity to settle. */
export const useDebouncedValue = <Value>(value: Value): Value => {
  const [settledValue, setSettledValue] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DEBOUNCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [value])
  return settledValue
}
