import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Icon, { type IconName } from '@/components/base/Icon'
import Stack from '@/components/base/Stack'
import { colors } from '@/config/theme'
import { useAccount } from '@/context/AccountContext'
import { toKeySuffix, translate } from '@/lang/translate'
import type { PaymentDetail, PaymentStatus } from '@/types/api.generated'
import { formatUgx } from '@/utils/numbers'
import { isInFlight } from '@/utils/payments'

const ICONS: Record<PaymentStatus, { name: IconName; color: string }> = {
  initiated: { name: 'hourglass-top', color: colors.primary },
  pending: { name: 'hourglass-top', color: colors.primary },
  awaiting_cash: { name: 'payments', color: colors.primary },
  success: { name: 'check-circle', color: colors.success },
  failed: { name: 'error', color: colors.danger },
  cancelled: { name: 'cancel', color: colors.secondaryText },
  reversed: { name: 'undo', color: colors.secondaryText },
}

interface PaymentOutcomeProps {
  payment: PaymentDetail
}

const PaymentOutcome = ({ payment }: PaymentOutcomeProps) => {
  const isBuyer = useAccount().role === 'buyer'
  const reason = payment.failure_message || payment.reversal_reason
  return (
    <Card>
      <Stack gap="xs" isCentered aria-live="polite">
        <Icon size="hero" {...ICONS[payment.status]} />
        <AppText variant="heading" role="heading" align="center">
          {translate(`OUTCOME_${toKeySuffix(payment.status)}`)}
        </AppText>
        <AppText variant="amount">{formatUgx(payment.amount_ugx)}</AppText>
        {reason !== '' && <AppText align="center">{reason}</AppText>}
        {isBuyer && isInFlight(payment) && (
          <AppText align="center">{translate('PAYMENT_PENDING_TEXT')}</AppText>
        )}
        {isBuyer && payment.status === 'awaiting_cash' && (
          <>
            <AppText align="center">{translate('CASH_INSTRUCTIONS')}</AppText>
            <AppText selectable variant="title" color="primary">
              {payment.reference}
            </AppText>
          </>
        )}
      </Stack>
    </Card>
  )
}

export default PaymentOutcome
