import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/base/AppText'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import { colors, sizes, spacing } from '@/config/theme'
import { useIsOnline } from '@/context/appState'
import { translate } from '@/lang/translate'

interface AppBarProps {
  title: string
  leading?: ReactNode
  trailing?: ReactNode
}

const AppBar = ({ title, leading, trailing }: AppBarProps) => {
  const { top } = useSafeAreaInsets()
  const isOnline = useIsOnline()
  return (
    <View style={[styles.container, { paddingTop: top }]}>
      <Row gap="none" style={styles.bar}>
        {leading}
        <AppText
          variant="heading"
          color="onPrimary"
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </Row>
      {!isOnline && (
        <Row aria-live="polite" style={styles.offlineStrip}>
          <Icon name="cloud-off" size="small" color={colors.onPrimary} />
          <AppText color="onPrimary">{translate('OFFLINE')}</AppText>
        </Row>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.primary },
  bar: { minHeight: sizes.appBar, paddingHorizontal: spacing.xs },
  title: { flex: 1, paddingLeft: spacing.sm },
  offlineStrip: {
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.inverseSurface,
  },
})

export default AppBar
