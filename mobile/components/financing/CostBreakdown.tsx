import FactRow from '@/components/base/FactRow'
import ProgressBar from '@/components/base/ProgressBar'
import Stack from '@/components/base/Stack'
import AppText from '@/components/base/AppText'
import { translate } from '@/lang/translate'
import type { LoanCost } from '@/types/api.generated'
import { formatUgx } from '@/utils/numbers'

interface CostBreakdownProps {
  cost: LoanCost
}

const CostBreakdown = ({ cost }: CostBreakdownProps) => (
  <Stack>
    <ProgressBar
      label={translate('PRINCIPAL')}
      value={cost.principal_ugx}
      total={cost.total_repayable_ugx}
      color="link"
      trackColor="accent"
    />
    <FactRow label={translate('PRINCIPAL')} value={formatUgx(cost.principal_ugx)} color="link" />
    <FactRow
      label={translate('TOTAL_INTEREST')}
      value={formatUgx(cost.total_interest_ugx)}
      color="primary"
    />
    <FactRow label={translate('TOTAL_REPAYABLE')} value={formatUgx(cost.total_repayable_ugx)} />
    <AppText variant="label">{translate('NO_OTHER_CHARGES')}</AppText>
  </Stack>
)

export default CostBreakdown
