import { useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon, { type IconName } from '@/components/base/Icon'
import Touchable from '@/components/base/Touchable'
import { colors, radii, sizes, spacing } from '@/config/theme'
import { useIsOnline } from '@/context/appState'
import { showErrorToast } from '@/utils/toasts'

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  link: 'link',
  danger: 'danger',
} as const

export interface ActionButtonProps {
  label: string
  variant?: keyof typeof LABEL_COLORS
  icon?: IconName
  isBusy?: boolean
  /** Disables the button while offline. */
  needsNetwork?: boolean
  /** The button is busy until a returned promise settles, and shows its error in a toast. */
  onPress: () => unknown
}

const ActionButton = ({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  needsNetwork = false,
  onPress,
}: ActionButtonProps) => {
  const isOnline = useIsOnline()
  const [isRunning, setIsRunning] = useState(false)
  const showsSpinner = isBusy || isRunning
  const labelColor = LABEL_COLORS[variant]

  const handlePress = () => {
    const result = onPress()
    if (result instanceof Promise) {
      setIsRunning(true)
      void result.catch(showErrorToast).finally(() => setIsRunning(false))
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={showsSpinner || (needsNetwork && !isOnline)}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        variant === 'secondary' && styles.secondary,
      ]}
      onPress={handlePress}
    >
      {showsSpinner && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !showsSpinner && <Icon name={icon} color={colors[labelColor]} />}
      <AppText
        variant={variant === 'primary' ? 'button' : 'strong'}
        color={labelColor}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    borderRadius: radii.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  primary: { backgroundColor: colors.primary, minHeight: sizes.control },
  secondary: { backgroundColor: colors.surface, borderColor: colors.primary, borderWidth: 1 },
})

export default ActionButton
