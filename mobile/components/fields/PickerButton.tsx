import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon, { type IconName } from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Touchable from '@/components/base/Touchable'
import FieldFrame from '@/components/fields/FieldFrame'
import InputOutline from '@/components/fields/InputOutline'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/translate'

interface PickerButtonProps {
  label: string
  valueText: string | undefined
  icon: IconName
  hint?: string
  error?: string
  onPress: () => void
}

const PickerButton = ({ label, valueText, icon, hint, error, onPress }: PickerButtonProps) => {
  const text = valueText ?? translate('CHOOSE')
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
        <InputOutline isInvalid={error !== undefined}>
          <Row isJustified style={styles.content}>
            <AppText variant="input" color={valueText ? 'text' : 'secondaryText'}>
              {text}
            </AppText>
            <Icon name={icon} />
          </Row>
        </InputOutline>
      </Touchable>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingRight: spacing.xs, paddingVertical: spacing.xs },
})

export default PickerButton
