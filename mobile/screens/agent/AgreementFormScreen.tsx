import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import AmountField from '@/components/fields/AmountField'
import DateTimeField from '@/components/fields/DateTimeField'
import Form from '@/components/fields/Form'
import SelectField from '@/components/fields/SelectField'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { agreementSchema, loanTermsSchema } from '@/forms/financingSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useCreateAgreement, useEligibleBuyers } from '@/hooks/agreements'
import { useSearch } from '@/hooks/useSearch'
import { translate } from '@/lang/translate'
import VehicleSelectField from '@/screens/agent/VehicleSelectField'
import QuotePreview from '@/screens/financing/QuotePreview'
import type { Buyer } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'
import { formatName, formatPrimaryContact } from '@/utils/contacts'
import { toFieldText, toPercentFieldText } from '@/utils/numbers'
import { toNamedOption, type Option } from '@/utils/options'

const toBuyerOption = (buyer: Buyer): Option => ({
  value: buyer.id,
  label: formatName(buyer.full_name),
  description: formatPrimaryContact(buyer),
})

const AgreementFormScreen = ({ navigation, route }: ScreenProps<'AgreementForm'>) => {
  const { buyer, offer } = route.params ?? {}
  const search = useSearch()
  const buyers = useEligibleBuyers(search.term)
  const createAgreement = useCreateAgreement()
  const [today] = useState(() => new Date())
  const form = useApiForm({
    schema: agreementSchema,
    defaultValues: {
      buyer_id: buyer ? toBuyerOption(buyer) : null,
      vehicle_id: offer ? toNamedOption(offer.vehicle) : null,
      principal_ugx: toFieldText(offer?.cost.principal_ugx),
      deposit_ugx: toFieldText(offer?.deposit_ugx),
      annual_rate_pct: toPercentFieldText(offer?.annual_rate_pct),
      term_months: toFieldText(offer?.term_months),
      start_date: today,
    },
    onSubmit: async (values) =>
      navigation.replace('Agreement', { agreementId: (await createAgreement(values)).id }),
  })
  const terms = loanTermsSchema.safeParse(useWatch({ control: form.control })).data

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('CREATE_AGREEMENT')}>
        <SelectField
          form={form}
          name="buyer_id"
          label={translate('BUYER')}
          query={buyers}
          options={buyers.data?.map(toBuyerOption)}
          search={search.field}
          emptyText={translate('NO_ELIGIBLE_BUYERS_TEXT')}
        />
        <VehicleSelectField form={form} name="vehicle_id" label={translate('VEHICLE')} />
        <AmountField form={form} name="principal_ugx" label={translate('PRINCIPAL')} />
        <AmountField
          form={form}
          name="deposit_ugx"
          label={translate('DEPOSIT')}
          hint={translate('DEPOSIT_HINT')}
        />
        <TextField
          form={form}
          name="annual_rate_pct"
          label={translate('INTEREST_RATE_PERCENT')}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="term_months"
          label={translate('TERM_MONTHS')}
          inputMode="numeric"
        />
        <DateTimeField form={form} name="start_date" mode="date" label={translate('START_DATE')} />
        <Card title={translate('PREVIEW')}>
          <QuotePreview terms={terms} />
        </Card>
        <AppText variant="label">{translate('TERMS_ARE_FINAL')}</AppText>
      </Form>
    </ScreenContainer>
  )
}

export default AgreementFormScreen
