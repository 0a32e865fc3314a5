import FactRow from '@/components/base/FactRow'
import { translate } from '@/lang/translate'
import type { Offer } from '@/types/api.generated'
import { formatPercent, formatUgx } from '@/utils/numbers'

interface TermRowsProps {
  terms: Pick<Offer, 'deposit_ugx' | 'annual_rate_pct' | 'term_months'>
}

const TermRows = ({ terms }: TermRowsProps) => (
  <>
    <FactRow label={translate('DEPOSIT')} value={formatUgx(terms.deposit_ugx)} />
    <FactRow label={translate('INTEREST_RATE')} value={formatPercent(terms.annual_rate_pct)} />
    <FactRow
      label={translate('TERM')}
      value={translate('MONTH_COUNT', { months: terms.term_months })}
    />
  </>
)

export default TermRows
