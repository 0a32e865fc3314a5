import { useNavigation } from '@react-navigation/native'

import Banner from '@/components/feedback/Banner'
import { translate } from '@/lang/translate'
import type { PaymentSummary } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatUgx } from '@/utils/numbers'
import { isInFlight } from '@/utils/payments'

interface OpenPaymentBannersProps {
  payments: PaymentSummary[]
}

/** Points to each payment that is not decided yet, so that the buyer does not pay twice. */
const OpenPaymentBanners = ({ payments }: OpenPaymentBannersProps) => {
  const navigation = useNavigation<Navigation>()
  return payments
    .filter((payment) => isInFlight(payment) || payment.status === 'awaiting_cash')
    .map((payment) => (
      <Banner
        key={payment.id}
        tone="warning"
        text={translate(isInFlight(payment) ? 'PAYMENT_STILL_PENDING' : 'CASH_STILL_EXPECTED', {
          amount: formatUgx(payment.amount_ugx),
        })}
        onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
      />
    ))
}

export default OpenPaymentBanners
