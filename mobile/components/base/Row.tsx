import { StyleSheet, View, type ViewProps } from 'react-native'

import { spacing, type Spacing } from '@/config/theme'

interface RowProps extends ViewProps {
  gap?: Spacing
  isJustified?: boolean
  canWrap?: boolean
}

const Row = ({ gap = 'sm', isJustified, canWrap, style, ...viewProps }: RowProps) => (
  <View
    style={[
      styles.row,
      { gap: spacing[gap] },
      isJustified && styles.justified,
      canWrap && styles.wrapping,
      style,
    ]}
    {...viewProps}
  />
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  justified: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
})

export default Row
