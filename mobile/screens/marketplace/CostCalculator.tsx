import { useForm, useWatch } from 'react-hook-form'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Divider from '@/components/base/Divider'
import FactRow from '@/components/base/FactRow'
import AmountField from '@/components/fields/AmountField'
import ChoiceField from '@/components/fields/ChoiceField'
import { priceQuoteSchema } from '@/forms/financingSchemas'
import { translate } from '@/lang/translate'
import QuotePreview from '@/screens/financing/QuotePreview'
import type { FinancingTerms, VehicleDetail } from '@/types/api.generated'
import { formatPercent, formatUgx, toFieldText } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'

const COMMON_TERMS_MONTHS = [6, 12, 24, 36, 48]

interface CostCalculatorProps {
  vehicle: VehicleDetail
  terms: FinancingTerms
}

const CostCalculator = ({ vehicle, terms }: CostCalculatorProps) => {
  const minDepositUgx = vehicle.min_deposit_ugx ?? 0
  const form = useForm({
    defaultValues: {
      deposit_ugx: toFieldText(minDepositUgx),
      term_months: String(terms.max_term_months),
    },
  })
  const values = useWatch({ control: form.control })
  const termChoices = [
    ...COMMON_TERMS_MONTHS.filter((months) => months < terms.max_term_months),
    terms.max_term_months,
  ]
  const quoteTerms = priceQuoteSchema.safeParse({
    ...values,
    price_ugx: String(vehicle.price_ugx),
    annual_rate_pct: terms.annual_rate_pct,
  })
  const isDepositTooLow =
    quoteTerms.success && quoteTerms.data.principal_ugx > vehicle.price_ugx - minDepositUgx
  const minDepositText = translate('MIN_DEPOSIT_HINT', { amount: formatUgx(minDepositUgx) })

  return (
    <Card title={translate('CALCULATOR')}>
      <AmountField
        form={form}
        name="deposit_ugx"
        label={translate('DEPOSIT')}
        hint={minDepositText}
        error={isDepositTooLow ? minDepositText : quoteTerms.error?.issues[0]?.message}
      />
      <ChoiceField
        form={form}
        name="term_months"
        label={translate('TERM_MONTHS')}
        options={buildOptions(termChoices.map(String), String)}
      />
      <FactRow label={translate('INTEREST_RATE')} value={formatPercent(terms.annual_rate_pct)} />
      <Divider />
      <QuotePreview terms={isDepositTooLow ? undefined : quoteTerms.data} />
      <AppText variant="label">{translate('ESTIMATE_NOTE')}</AppText>
    </Card>
  )
}

export default CostCalculator
