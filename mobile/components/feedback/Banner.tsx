import { StyleSheet, View } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon from '@/components/base/Icon'
import Stack from '@/components/base/Stack'
import Touchable from '@/components/base/Touchable'
import { radii, spacing, tones } from '@/config/theme'

const ICONS = {
  info: 'info-outline',
  warning: 'warning-amber',
  success: 'check-circle-outline',
  danger: 'error-outline',
} as const

interface BannerProps {
  tone: keyof typeof ICONS
  /** The banner is left out when this is empty. */
  text: string | undefined
  title?: string
  onPress?: () => void
}

const Banner = ({ tone, text, title, onPress }: BannerProps) => {
  if (!text) {
    return null
  }
  const { fill, text: color } = tones[tone]
  const Container = onPress ? Touchable : View
  return (
    <Container
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }]}
      onPress={onPress}
    >
      <Icon name={ICONS[tone]} color={color} />
      <Stack gap="none" isFlexible>
        {title !== undefined && (
          <AppText variant="strong" style={{ color }}>
            {title}
          </AppText>
        )}
        <AppText style={{ color }}>{text}</AppText>
      </Stack>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Container>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
})

export default Banner
