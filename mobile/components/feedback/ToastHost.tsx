import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import AppText from '@/components/base/AppText'
import { colors, radii, sizes, spacing } from '@/config/theme'

// The library's own toast cuts text off after one line.
const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) => (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <AppText color="onPrimary">{text1}</AppText>
    </View>
  ),
}

const ToastHost = () => (
  <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + sizes.appBar + spacing.sm} />
)

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
})

export default ToastHost
