import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useFormState, type FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import Banner from '@/components/feedback/Banner'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { spacing } from '@/config/theme'
import { useIsOnline } from '@/context/appState'
import type { ApiForm } from '@/forms/useApiForm'
import { translate } from '@/lang/translate'

interface FormProps<Input extends FieldValues, Output> {
  form: ApiForm<Input, Output>
  submitLabel: string
  submitVariant?: 'primary' | 'secondary'
  /** Set for a form that is trivial to type again, or that keeps its own draft. */
  canDiscardSilently?: boolean
  children: ReactNode
}

/** Lays out fields above their submit button, and asks before typed input is discarded. */
const Form = <Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitVariant,
  canDiscardSilently,
  children,
}: FormProps<Input, Output>) => {
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  })
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  const hasUnsavedInput = isDirty && !isSubmitting && !isSubmitSuccessful
  usePreventRemove(hasUnsavedInput && !canDiscardSilently, ({ data }) =>
    setBlockedAction(data.action),
  )

  return (
    <Stack gap="md" style={styles.form}>
      {children}
      {isOnline ? (
        <Banner tone="danger" text={errors.root?.message} />
      ) : (
        <Banner tone="warning" text={translate('OFFLINE_FORM')} />
      )}
      <ActionButton
        needsNetwork
        variant={submitVariant}
        label={submitLabel}
        isBusy={isSubmitting}
        onPress={form.submit}
      />
      {blockedAction && (
        <ConfirmDialog
          title={translate('DISCARD_TITLE')}
          message={translate('DISCARD_TEXT')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({ form: { paddingTop: spacing.xs } })

export default Form
