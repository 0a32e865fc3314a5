import { StyleSheet, View, type ViewProps } from 'react-native'

import { spacing, type Spacing } from '@/config/theme'

interface StackProps extends ViewProps {
  gap?: Spacing
  isCentered?: boolean
  isFlexible?: boolean
}

const Stack = ({ gap = 'sm', isCentered, isFlexible, style, ...viewProps }: StackProps) => (
  <View
    style={[
      { gap: spacing[gap] },
      isCentered && styles.centered,
      isFlexible && styles.flexible,
      style,
    ]}
    {...viewProps}
  />
)

const styles = StyleSheet.create({ centered: { alignItems: 'center' }, flexible: { flex: 1 } })

export default Stack
