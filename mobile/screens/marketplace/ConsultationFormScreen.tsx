import AppText from '@/components/base/AppText'
import AmountField from '@/components/fields/AmountField'
import ChoiceField from '@/components/fields/ChoiceField'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { consultationSchema } from '@/forms/marketplaceSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useCreateConsultation } from '@/hooks/consultations'
import { toKeySuffix, translate } from '@/lang/translate'
import type { ContactChannel } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'
import { buildOptions } from '@/utils/options'

const CHANNELS: ContactChannel[] = ['in_app', 'call', 'whatsapp']

const ConsultationFormScreen = ({ navigation, route }: ScreenProps<'ConsultationForm'>) => {
  const { companyId, vehicleId, subject } = route.params
  const createConsultation = useCreateConsultation()
  const form = useApiForm({
    schema: consultationSchema,
    defaultValues: { message: '', channel: 'in_app', budget_ugx: '' },
    onSubmit: async (values) => {
      await createConsultation({ ...values, company_id: companyId, vehicle_id: vehicleId })
      navigation.replace('Consultations')
    },
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SEND_REQUEST')}>
        <AppText variant="title">{subject}</AppText>
        <TextField
          multiline
          form={form}
          name="message"
          label={translate('MESSAGE')}
          hint={translate('MESSAGE_HINT')}
        />
        <ChoiceField
          form={form}
          name="channel"
          label={translate('CONTACT_CHANNEL')}
          options={buildOptions(CHANNELS, (channel) =>
            translate(`CHANNEL_${toKeySuffix(channel)}`),
          )}
        />
        <AmountField
          form={form}
          name="budget_ugx"
          label={translate('DEPOSIT_BUDGET')}
          hint={translate('OPTIONAL')}
        />
      </Form>
    </ScreenContainer>
  )
}

export default ConsultationFormScreen
