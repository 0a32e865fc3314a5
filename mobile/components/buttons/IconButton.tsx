import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Icon, { type IconName } from '@/components/base/Icon'
import Touchable from '@/components/base/Touchable'
import { colors, radii, sizes, type Color } from '@/config/theme'

interface IconButtonProps {
  icon: IconName
  label: string
  color?: Color
  isFilled?: boolean
  onPress: () => void
  children?: ReactNode
}

const IconButton = ({
  icon,
  label,
  color = 'secondaryText',
  isFilled,
  onPress,
  children,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    style={[styles.button, isFilled && styles.filled]}
    onPress={onPress}
  >
    <Icon name={icon} color={colors[color]} />
    {children}
  </Touchable>
)

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  filled: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
})

export default IconButton
