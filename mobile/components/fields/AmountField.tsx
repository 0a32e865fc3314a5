import { useController, type FieldValues } from 'react-hook-form'

import AppText from '@/components/base/AppText'
import TextField, { type TextFieldProps } from '@/components/fields/TextField'
import { formatInteger, parseAmount } from '@/utils/numbers'

const AmountField = <Input extends FieldValues, Output>(props: TextFieldProps<Input, Output>) => {
  const { field } = useController({ control: props.form.control, name: props.name })

  // Separators follow a single keystroke, which shows a missing or extra zero. Pasted text is left
  // as it is, so that "1.5" gets a message and never becomes 15.
  const handleChangeText = (text: string) => {
    const isKeystroke = Math.abs(text.length - String(field.value).length) === 1
    const amountUgx =
      isKeystroke && /^[\d,]+$/.test(text) ? parseAmount(text.replaceAll(',', '')) : null
    // Leading zeros stay while the first digit is being replaced.
    field.onChange(amountUgx === null || /^[0,]/.test(text) ? text : formatInteger(amountUgx))
  }

  return (
    <TextField
      inputMode="numeric"
      leading={
        <AppText variant="input" color="secondaryText">
          UGX
        </AppText>
      }
      onChangeText={handleChangeText}
      {...props}
    />
  )
}

export default AmountField
