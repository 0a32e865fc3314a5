import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { dealerSchema } from '@/forms/staffSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useCreateDealer } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const DealerFormScreen = ({ navigation }: ScreenProps<'DealerForm'>) => {
  const createDealer = useCreateDealer()
  const form = useApiForm({
    schema: dealerSchema,
    defaultValues: { name: '' },
    onSubmit: async (values) => {
      await createDealer(values)
      navigation.goBack()
    },
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SAVE')}>
        <TextField
          form={form}
          name="name"
          label={translate('DEALER_NAME')}
          hint={translate('DEALER_NAME_HINT')}
          autoCapitalize="words"
        />
      </Form>
    </ScreenContainer>
  )
}

export default DealerFormScreen
