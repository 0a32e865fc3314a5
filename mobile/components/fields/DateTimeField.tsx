import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import PickerButton from '@/components/fields/PickerButton'
import { useDeviceServices } from '@/context/DeviceContext'
import type { FieldProps } from '@/forms/useApiForm'
import type { DateTimePickerProps } from '@/types/deviceServices'
import { formatDate, formatDateTime, formatTime } from '@/utils/dates'

const FORMATTERS = { date: formatDate, time: formatTime, datetime: formatDateTime }

interface DateTimeFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** Where the picker opens while the field is empty. */
  suggestedDate?: Date
  hint?: string
}

const DateTimeField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  suggestedDate,
  ...pickerProps
}: DateTimeFieldProps<Input, Output>) => {
  const { DateTimePicker } = useDeviceServices()
  const { field, fieldState } = useController({ control: form.control, name })
  // Null while the picker is closed.
  const [initialDate, setInitialDate] = useState<Date | null>(null)
  const date: Date | null = field.value

  return (
    <>
      <PickerButton
        label={label}
        icon={pickerProps.mode === 'time' ? 'schedule' : 'event'}
        valueText={date ? FORMATTERS[pickerProps.mode](date) : undefined}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setInitialDate(date ?? suggestedDate ?? new Date())}
      />
      {initialDate && (
        <DateTimePicker
          {...pickerProps}
          value={initialDate}
          onCancel={() => setInitialDate(null)}
          onConfirm={(value) => {
            setInitialDate(null)
            field.onChange(value)
          }}
        />
      )}
    </>
  )
}

export default DateTimeField
