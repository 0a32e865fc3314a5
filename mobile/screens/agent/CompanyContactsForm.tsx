import Card from '@/components/base/Card'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import { companyContactsSchema } from '@/forms/staffSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useUpdateCompany } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { Company } from '@/types/api.generated'
import { formatContact } from '@/utils/contacts'
import { showToast } from '@/utils/toasts'

interface CompanyContactsFormProps {
  company: Company
}

const CompanyContactsForm = ({
  company: { id, support_phone, address },
}: CompanyContactsFormProps) => {
  const updateCompany = useUpdateCompany(id)
  const form = useApiForm({
    schema: companyContactsSchema,
    defaultValues: { support_phone: formatContact(support_phone), address },
    onSubmit: async (values) => {
      await updateCompany(values)
      showToast(translate('SAVED'))
    },
  })

  return (
    <Card title={translate('COMPANY_CONTACTS')}>
      <Form form={form} submitLabel={translate('SAVE')} submitVariant="secondary">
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
    </Card>
  )
}

export default CompanyContactsForm
