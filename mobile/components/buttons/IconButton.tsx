import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Icon, { type IconName } from '@/components/base/Icon'
import Touchable from '@/components/base/Touchable'
import { colors, type Color } from '@/config/theme'

interface IconButtonProps {
  icon: IconName
  label: string
  color?: Color
  onPress: () => void
  children?: ReactNode
}

const IconButton = ({
  icon,
  label,
  color = 'secondaryText',
  onPress,
  children,
}: IconButtonProps) => (
  <Touchable aria-label={label} style={styles.button} onPress={onPress}>
    <Icon name={icon} color={colors[color]} />
    {children}
  </Touchable>
)

const styles = StyleSheet.create({ button: { alignItems: 'center' } })

export default IconButton
