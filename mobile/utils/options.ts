export interface Option<Value = string> {
  value: Value
  label: string
  description?: string
}

export const toNamedOption = ({ id, name }: { id: string; name: string }): Option => ({
  value: id,
  label: name,
})

export const buildOptions = <Value>(
  values: readonly Value[],
  formatLabel: (value: Value) => string,
): Option<Value>[] => values.map((value) => ({ value, label: formatLabel(value) }))
