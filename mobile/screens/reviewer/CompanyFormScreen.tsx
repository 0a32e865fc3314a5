import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { companySchema } from '@/forms/staffSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useCreateCompany } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const CompanyFormScreen = ({ navigation }: ScreenProps<'CompanyForm'>) => {
  const createCompany = useCreateCompany()
  const form = useApiForm({
    schema: companySchema,
    defaultValues: { name: '', licence_number: '', support_phone: '', address: '' },
    onSubmit: async (values) =>
      navigation.replace('Company', { companyId: (await createCompany(values)).id }),
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SAVE')}>
        <TextField
          form={form}
          name="name"
          label={translate('COMPANY_NAME')}
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="licence_number"
          label={translate('LICENCE_NUMBER')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="support_phone"
          label={translate('PHONE_NUMBER')}
          inputMode="tel"
        />
        <TextField
          form={form}
          name="address"
          label={translate('ADDRESS')}
          hint={translate('ADDRESS_HINT')}
        />
      </Form>
    </ScreenContainer>
  )
}

export default CompanyFormScreen
