import { useEffect, useState } from 'react'

import AppText from '@/components/base/AppText'
import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import { codeSchema } from '@/forms/accountSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { translate } from '@/lang/translate'
import { formatContact } from '@/utils/contacts'

const RESEND_DELAY_SECONDS = 30

interface CodeFormProps {
  contact: string
  onVerify: (code: string) => Promise<unknown>
  onResend: () => Promise<unknown>
  onEditContact: () => void
}

const CodeForm = ({ contact, onVerify, onResend, onEditContact }: CodeFormProps) => {
  const form = useApiForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onVerify(code),
  })
  const [sentAt, setSentAt] = useState(Date.now)
  // Read from the clock, because timers stop while the user is in their messages app.
  const [now, setNow] = useState(sentAt)
  const secondsLeft = RESEND_DELAY_SECONDS - Math.max(Math.floor((now - sentAt) / 1000), 0)

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])

  const handleChangeText = (code: string) => {
    form.setValue('code', code)
    if (codeSchema.safeParse({ code }).success) {
      void form.submit()
    }
  }
  const resendCode = async () => {
    await onResend()
    form.reset()
    setSentAt(Date.now())
  }

  return (
    <Stack gap="md">
      <Form canDiscardSilently form={form} submitLabel={translate('CONTINUE')}>
        <AppText>{translate('CODE_SENT', { contact: formatContact(contact) })}</AppText>
        <TextField
          autoFocus
          form={form}
          name="code"
          label={translate('CODE')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={handleChangeText}
        />
      </Form>
      {secondsLeft > 0 ? (
        <AppText color="secondaryText" align="center">
          {translate('RESEND_COUNTDOWN', { seconds: secondsLeft })}
        </AppText>
      ) : (
        <ActionButton
          needsNetwork
          variant="secondary"
          label={translate('RESEND_CODE')}
          onPress={resendCode}
        />
      )}
      <ActionButton variant="link" label={translate('CORRECT_CONTACT')} onPress={onEditContact} />
    </Stack>
  )
}

export default CodeForm
