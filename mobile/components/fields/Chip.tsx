import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon from '@/components/base/Icon'
import Touchable from '@/components/base/Touchable'
import { colors, radii, sizes, spacing } from '@/config/theme'
import { translate } from '@/lang/translate'

interface ChipProps {
  label: string
  state: 'selected' | 'unselected' | 'removable'
  onPress: () => void
}

const Chip = ({ label, state, onPress }: ChipProps) => {
  const isHighlighted = state !== 'unselected'
  const accessibilityProps =
    state === 'removable'
      ? { 'aria-label': translate('REMOVE_ITEM', { name: label }) }
      : ({ role: 'radio', 'aria-checked': isHighlighted } as const)
  return (
    <Touchable
      style={[styles.chip, isHighlighted && styles.highlighted]}
      onPress={onPress}
      {...accessibilityProps}
    >
      <AppText
        variant={state === 'selected' ? 'strong' : 'body'}
        color={isHighlighted ? 'primary' : 'text'}
      >
        {label}
      </AppText>
      {state === 'removable' && <Icon name="close" size="small" color={colors.primary} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: sizes.chipPadding,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  highlighted: { backgroundColor: colors.tint, borderColor: colors.primary },
})

export default Chip
