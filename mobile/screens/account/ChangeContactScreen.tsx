import { useState } from 'react'

import CodeForm from '@/components/account/CodeForm'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { contactSchema } from '@/forms/accountSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useChangeContact, useSendContactCode } from '@/hooks/account'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { showToast } from '@/utils/toasts'

const ChangeContactScreen = ({ navigation, route }: ScreenProps<'ChangeContact'>) => {
  const isPhone = route.params.field === 'phone'
  const sendCode = useSendContactCode()
  const changeContact = useChangeContact()
  // The normalised contact, once a code has been sent to it.
  const [contact, setContact] = useState('')
  const form = useApiForm({
    schema: contactSchema,
    defaultValues: { contact: '' },
    onSubmit: async (values) => setContact((await sendCode(values)).contact),
  })

  const verifyCode = async (code: string) => {
    await changeContact({ contact, code })
    showToast(translate('SAVED'))
    navigation.goBack()
  }

  return (
    <ScreenContainer>
      {contact ? (
        <CodeForm
          contact={contact}
          onVerify={verifyCode}
          onResend={() => sendCode({ contact })}
          onEditContact={() => setContact('')}
        />
      ) : (
        <Form canDiscardSilently form={form} submitLabel={translate('SEND_CODE')}>
          <TextField
            form={form}
            name="contact"
            label={translate(isPhone ? 'NEW_PHONE_NUMBER' : 'NEW_EMAIL_ADDRESS')}
            hint={translate('CHANGE_CONTACT_HINT')}
            inputMode={isPhone ? 'tel' : 'email'}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Form>
      )}
    </ScreenContainer>
  )
}

export default ChangeContactScreen
