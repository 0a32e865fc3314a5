import { useController, type FieldValues } from 'react-hook-form'

import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Touchable from '@/components/base/Touchable'
import FieldFrame from '@/components/fields/FieldFrame'
import { colors } from '@/config/theme'
import type { FieldProps } from '@/forms/useApiForm'
import { translate } from '@/lang/translate'

const StarField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
}: FieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name })
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" gap="xs">
        {[1, 2, 3, 4, 5].map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === field.value}
            aria-label={translate('STARS_OUT_OF_FIVE', { stars })}
            onPress={() => field.onChange(stars)}
          >
            <Icon
              name={stars <= field.value ? 'star' : 'star-border'}
              size="large"
              color={colors.star}
            />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  )
}

export default StarField
