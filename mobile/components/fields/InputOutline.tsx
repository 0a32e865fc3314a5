import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Row from '@/components/base/Row'
import { colors, radii, sizes, spacing } from '@/config/theme'

interface InputOutlineProps {
  isInvalid: boolean
  isFocused?: boolean
  children: ReactNode
}

const InputOutline = ({ isInvalid, isFocused, children }: InputOutlineProps) => (
  <Row gap="xs" style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]}>
    {children}
  </Row>
)

const styles = StyleSheet.create({
  outline: {
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
})

export default InputOutline
