import { useController, type FieldValues } from 'react-hook-form'

import ChipGroup from '@/components/fields/ChipGroup'
import FieldFrame from '@/components/fields/FieldFrame'
import type { FieldProps } from '@/forms/useApiForm'
import type { Option } from '@/utils/options'

interface ChoiceFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: Option<string | number>[]
  hint?: string
}

const ChoiceField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
  options,
  hint,
}: ChoiceFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name })
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  )
}

export default ChoiceField
