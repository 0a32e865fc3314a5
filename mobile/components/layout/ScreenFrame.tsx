import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import Stack from '@/components/base/Stack'
import { colors, sizes, spacing } from '@/config/theme'

interface ScreenFrameProps {
  /** The primary action, fixed below the scrolling content. */
  footer?: ReactNode
  children: ReactNode
}

const ScreenFrame = ({ footer, children }: ScreenFrameProps) => (
  <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.column}>
    <View style={styles.content}>{children}</View>
    {footer ? (
      <Stack gap="xs" style={styles.footer}>
        {footer}
      </Stack>
    ) : null}
  </SafeAreaView>
)

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flex: 1 },
  footer: { padding: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
})

export default ScreenFrame
