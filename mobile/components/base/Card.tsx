import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Touchable from '@/components/base/Touchable'
import { colors, radii, spacing } from '@/config/theme'

interface CardProps {
  title?: string
  style?: StyleProp<ViewStyle>
  onPress?: () => void
  children: ReactNode
}

const Card = ({ title, style, onPress, children }: CardProps) => {
  const Container = onPress ? Touchable : View
  return (
    <Container style={[styles.card, style]} onPress={onPress}>
      {title !== undefined && (
        <Row isJustified>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {onPress && <Icon name="chevron-right" />}
        </Row>
      )}
      {children}
    </Container>
  )
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: spacing.md,
    gap: spacing.sm,
    overflow: 'hidden',
  },
})

export default Card
