const AMOUNT_PATTERN =
  /^(?:(?:UGX|U?Shs?)\.?\s*)?(\d{1,15}|\d{1,3}(?:[,\s]\d{3}){1,4})(?:\.00?)?\s*(?:\/[=-]|UGX)?$/i

/** Does not use `Intl`, whose output on Hermes depends on the phone. */
export const formatInteger = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',')

/** The space does not break, so an amount stays on one line. */
export const formatUgx = (amountUgx: number): string => `UGX\u00a0${formatInteger(amountUgx)}`

export const toFieldText = (value: number | null | undefined): string =>
  typeof value === 'number' ? formatInteger(value) : ''

export const toPercentFieldText = (decimal: string | undefined): string =>
  decimal === undefined ? '' : String(Number(decimal))

export const formatPercent = (decimal: string): string => `${Number(decimal)}%`

/** Returns whole shillings, or null when `text` could mean another amount, as "1.500" could. */
export const parseAmount = (text: string): number | null => {
  const digits = AMOUNT_PATTERN.exec(text.trim())?.[1]
  return digits ? Number(digits.replace(/\D/g, '')) : null
}
