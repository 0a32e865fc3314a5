import { useController, type FieldValues } from 'react-hook-form'

import TextBox, { type TextBoxProps } from '@/components/fields/TextBox'
import type { FieldProps } from '@/forms/useApiForm'

export type TextFieldProps<Input extends FieldValues, Output> = FieldProps<Input, Output> &
  TextBoxProps

const TextField = <Input extends FieldValues, Output>({
  form,
  name,
  ...textBoxProps
}: TextFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name })
  const { ref, value, onChange } = field
  return (
    <TextBox
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...textBoxProps}
    />
  )
}

export default TextField
