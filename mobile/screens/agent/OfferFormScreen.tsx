import { useWatch } from 'react-hook-form'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import AmountField from '@/components/fields/AmountField'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { offerSchema, priceQuoteSchema } from '@/forms/financingSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useMakeOffer } from '@/hooks/consultations'
import { translate } from '@/lang/translate'
import VehicleSelectField from '@/screens/agent/VehicleSelectField'
import QuotePreview from '@/screens/financing/QuotePreview'
import type { ScreenProps } from '@/types/navigation'
import { toFieldText, toPercentFieldText } from '@/utils/numbers'
import { toNamedOption } from '@/utils/options'

const OfferFormScreen = ({ navigation, route }: ScreenProps<'OfferForm'>) => {
  const { consultationId, vehicle, depositUgx, publishedTerms } = route.params
  const makeOffer = useMakeOffer(consultationId)
  const form = useApiForm({
    schema: offerSchema,
    defaultValues: {
      vehicle_id: vehicle ? toNamedOption(vehicle) : null,
      price_ugx: toFieldText(vehicle?.price_ugx),
      deposit_ugx: toFieldText(depositUgx),
      annual_rate_pct: toPercentFieldText(publishedTerms?.annual_rate_pct),
      term_months: toFieldText(publishedTerms?.max_term_months),
    },
    onSubmit: async (values) => {
      await makeOffer(values)
      navigation.goBack()
    },
  })
  const terms = priceQuoteSchema.safeParse(useWatch({ control: form.control })).data

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SEND_OFFER')}>
        <VehicleSelectField form={form} name="vehicle_id" label={translate('VEHICLE')} />
        <AmountField form={form} name="price_ugx" label={translate('PRICE')} />
        <AmountField form={form} name="deposit_ugx" label={translate('DEPOSIT')} />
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
        <Card title={translate('PREVIEW')}>
          <QuotePreview terms={terms} />
        </Card>
        <AppText variant="label">{translate('OFFER_VALIDITY')}</AppText>
      </Form>
    </ScreenContainer>
  )
}

export default OfferFormScreen
