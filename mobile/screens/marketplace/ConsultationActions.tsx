import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import { useAccount } from '@/context/AccountContext'
import { messageSchema } from '@/forms/marketplaceSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useCompanyProfile } from '@/hooks/companies'
import { useCloseConsultation, useDeclineConsultation, useSendMessage } from '@/hooks/consultations'
import { translate } from '@/lang/translate'
import type { ConsultationDetail } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'

interface ConsultationActionsProps {
  consultation: ConsultationDetail
}

const ConsultationActions = ({
  consultation: { id, company, vehicle, budget_ugx, offers },
}: ConsultationActionsProps) => {
  const navigation = useNavigation<Navigation>()
  const isAgent = useAccount().role === 'agent'
  const publishedTerms = useCompanyProfile(company.id, isAgent).data?.financing_terms
  const closeConsultation = useCloseConsultation(id)
  const declineConsultation = useDeclineConsultation(id)
  const form = useApiForm({
    schema: messageSchema,
    defaultValues: { body: '' },
    onSubmit: useSendMessage(id),
  })
  const { reset, formState } = form
  // An offer that waits for this user has the screen's primary button.
  const hasOfferToActOn = offers.some(({ status }) => status === (isAgent ? 'accepted' : 'open'))

  useEffect(() => {
    if (formState.isSubmitSuccessful) {
      reset()
    }
  }, [formState.isSubmitSuccessful, reset])

  return (
    <>
      <Form
        form={form}
        submitLabel={translate('SEND_MESSAGE')}
        submitVariant={hasOfferToActOn ? 'secondary' : 'primary'}
      >
        <TextField multiline form={form} name="body" label={translate('MESSAGE')} />
      </Form>
      {isAgent && (
        <>
          <ActionButton
            needsNetwork
            variant="secondary"
            label={translate('MAKE_OFFER')}
            onPress={() =>
              navigation.navigate('OfferForm', {
                consultationId: id,
                vehicle,
                depositUgx: budget_ugx,
                publishedTerms,
              })
            }
          />
          <ConfirmButton
            label={translate('DECLINE_REQUEST')}
            message={translate('DECLINE_REQUEST_TEXT')}
            reasonLabel={translate('REASON')}
            onConfirm={declineConsultation}
          />
        </>
      )}
      <ConfirmButton
        variant="link"
        label={translate('CLOSE_CONSULTATION')}
        message={translate('CLOSE_CONSULTATION_TEXT')}
        onConfirm={() => closeConsultation()}
      />
    </>
  )
}

export default ConsultationActions
