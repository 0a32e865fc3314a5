import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import { financingTermsSchema } from '@/forms/staffSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { usePublishTerms } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { FinancingTerms } from '@/types/api.generated'
import { toFieldText, toPercentFieldText } from '@/utils/numbers'
import { showToast } from '@/utils/toasts'

interface FinancingTermsFormProps {
  companyId: string
  terms: FinancingTerms | null
}

const FinancingTermsForm = ({ companyId, terms }: FinancingTermsFormProps) => {
  const publishTerms = usePublishTerms(companyId)
  const form = useApiForm({
    schema: financingTermsSchema,
    defaultValues: {
      annual_rate_pct: toPercentFieldText(terms?.annual_rate_pct),
      min_deposit_pct: toPercentFieldText(terms?.min_deposit_pct),
      max_term_months: toFieldText(terms?.max_term_months),
    },
    onSubmit: async (values) => {
      await publishTerms(values)
      showToast(translate('SAVED'))
    },
  })

  return (
    <Card title={translate('FINANCING_TERMS')}>
      <AppText color="secondaryText">{translate('FINANCING_TERMS_TEXT')}</AppText>
      <Form form={form} submitLabel={translate('PUBLISH')}>
        <TextField
          form={form}
          name="annual_rate_pct"
          label={translate('INTEREST_RATE_PERCENT')}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="min_deposit_pct"
          label={translate('SMALLEST_DEPOSIT_PERCENT')}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="max_term_months"
          label={translate('LONGEST_TERM_MONTHS')}
          inputMode="numeric"
        />
      </Form>
    </Card>
  )
}

export default FinancingTermsForm
