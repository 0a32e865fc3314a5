import { addHours } from 'date-fns/addHours'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import DateTimeField from '@/components/fields/DateTimeField'
import type { FieldProps } from '@/forms/useApiForm'
import { translate } from '@/lang/translate'
import { parseTimeOfDay } from '@/utils/dates'

/** The picker's bounds are a guide. The server checks the time by its own clock. */
const InspectionTimeField = <Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) => {
  const [now] = useState(Date.now)
  return (
    <DateTimeField
      mode="datetime"
      hint={translate('INSPECTION_TIME_HINT')}
      suggestedDate={addHours(parseTimeOfDay('10:00'), 48)}
      minimumDate={addHours(now, 24)}
      maximumDate={addHours(now, 60 * 24)}
      {...props}
    />
  )
}

export default InspectionTimeField
