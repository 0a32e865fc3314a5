import { useState } from 'react'

import Dialog from '@/components/overlays/Dialog'
import { spacing, typography } from '@/config/theme'
import { translate } from '@/lang/translate'
import type { DateTimePickerProps } from '@/types/deviceServices'
import { formatTime, toIsoDate } from '@/utils/dates'

const INPUT_STYLE = { ...typography.input, padding: spacing.sm }

const BrowserDateTimePicker = ({ mode, value, onConfirm, onCancel }: DateTimePickerProps) => {
  const [date, setDate] = useState(toIsoDate(value))
  const [time, setTime] = useState(formatTime(value))

  return (
    <Dialog
      title={translate('KAMPALA_TIME')}
      confirmLabel={translate('DONE')}
      onConfirm={() => (date && time ? onConfirm(new Date(`${date}T${time}+03:00`)) : onCancel())}
      onClose={onCancel}
    >
      {mode !== 'time' && (
        <input
          type="date"
          style={INPUT_STYLE}
          value={date}
          onChange={({ target }) => setDate(target.value)}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          style={INPUT_STYLE}
          value={time}
          onChange={({ target }) => setTime(target.value)}
        />
      )}
    </Dialog>
  )
}

export default BrowserDateTimePicker
