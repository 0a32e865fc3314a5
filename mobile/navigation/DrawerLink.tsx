import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon, { type IconName } from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Touchable from '@/components/base/Touchable'
import { colors, radii, spacing } from '@/config/theme'

interface DrawerLinkProps {
  icon: IconName
  label: string
  isActive?: boolean
  onPress: () => void
}

const DrawerLink = ({ icon, label, isActive = false, onPress }: DrawerLinkProps) => {
  const color = isActive ? 'primary' : 'secondaryText'
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={isActive}
      style={[styles.item, isActive && styles.active]}
      onPress={onPress}
    >
      <Row gap="lg">
        <Icon name={icon} color={colors[color]} />
        <AppText variant="strong" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.sm, borderRadius: radii.menuRow },
  active: { backgroundColor: colors.tint },
})

export default DrawerLink
