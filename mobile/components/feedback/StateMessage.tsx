import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon, { type IconName } from '@/components/base/Icon'
import Stack from '@/components/base/Stack'
import { colors, radii, spacing } from '@/config/theme'

export interface StateMessageProps {
  icon: IconName
  title: string
  text: string
  /** The next action. */
  children?: ReactNode
}

const StateMessage = ({ icon, title, text, children }: StateMessageProps) => (
  <Stack gap="md" style={styles.container}>
    <Stack gap="xs" isCentered>
      <View style={styles.icon}>
        <Icon name={icon} size="large" color={colors.primary} />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {text}
      </AppText>
    </Stack>
    {children}
  </Stack>
)

const styles = StyleSheet.create({
  container: { padding: spacing.md },
  icon: { backgroundColor: colors.tint, borderRadius: radii.pill, padding: spacing.md },
})

export default StateMessage
