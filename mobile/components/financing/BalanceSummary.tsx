import AppText from '@/components/base/AppText'
import FactRow from '@/components/base/FactRow'
import KeyAmount from '@/components/base/KeyAmount'
import ProgressBar from '@/components/base/ProgressBar'
import RecordHeader from '@/components/base/RecordHeader'
import Stack from '@/components/base/Stack'
import Banner from '@/components/feedback/Banner'
import { translate } from '@/lang/translate'
import type { Agreement } from '@/types/api.generated'
import { formatDate, formatDaysLate } from '@/utils/dates'
import { formatUgx } from '@/utils/numbers'

interface BalanceSummaryProps {
  agreement: Agreement
}

const BalanceSummary = ({ agreement }: BalanceSummaryProps) => {
  const paidText = translate('PAID_OF_TOTAL', {
    paid: formatUgx(agreement.paid_ugx),
    total: formatUgx(agreement.total_repayable_ugx),
  })
  return (
    <Stack>
      <RecordHeader
        title={agreement.vehicle_name}
        subtitle={`${agreement.reference} · ${agreement.company_name}`}
        status={agreement.status}
      />
      <KeyAmount label={translate('OUTSTANDING')} amountUgx={agreement.outstanding_ugx} />
      <ProgressBar
        label={translate('STATUS_PAID')}
        value={agreement.paid_ugx}
        total={agreement.total_repayable_ugx}
      />
      <AppText color="secondaryText">{paidText}</AppText>
      {agreement.arrears_ugx > 0 && (
        <Banner
          tone="danger"
          title={translate('AMOUNT_OVERDUE', { amount: formatUgx(agreement.arrears_ugx) })}
          text={formatDaysLate(agreement.days_overdue)}
        />
      )}
      {agreement.next_due_date !== null && (
        <FactRow
          label={translate(agreement.arrears_ugx ? 'WAS_DUE_ON' : 'NEXT_DUE_ON', {
            date: formatDate(agreement.next_due_date),
          })}
          value={formatUgx(agreement.next_due_ugx)}
        />
      )}
    </Stack>
  )
}

export default BalanceSummary
