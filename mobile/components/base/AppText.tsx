import { StyleSheet, Text, type TextProps } from 'react-native'

import { colors, typography, type Color } from '@/config/theme'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  color?: Color
  align?: 'center' | 'right'
}

const AppText = ({ variant = 'body', color, align, style, ...textProps }: AppTextProps) => {
  const defaultColor = variant === 'label' ? 'secondaryText' : 'text'
  return (
    <Text
      maxFontSizeMultiplier={variant === 'amount' ? 1.1 : 1.6}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } })

export default AppText
