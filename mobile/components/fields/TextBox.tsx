import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'

import FieldFrame from '@/components/fields/FieldFrame'
import InputOutline from '@/components/fields/InputOutline'
import { colors, sizes, spacing, typography } from '@/config/theme'

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>
  label?: string
  hint?: string
  error?: string
  leading?: ReactNode
  trailing?: ReactNode
}

const TextBox = ({
  label,
  hint,
  error,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextBoxProps) => {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputOutline isFocused={isFocused} isInvalid={error !== undefined}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {trailing}
      </InputOutline>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    color: colors.text,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.multilineInput,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
})

export default TextBox
