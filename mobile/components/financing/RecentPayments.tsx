import { useNavigation } from '@react-navigation/native'

import SectionTitle from '@/components/base/SectionTitle'
import ActionButton from '@/components/buttons/ActionButton'
import PaymentCard from '@/components/financing/PaymentCard'
import { translate } from '@/lang/translate'
import type { PaymentSummary } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'

interface RecentPaymentsProps {
  payments: PaymentSummary[]
  /** Limits "See all" to one agreement. */
  agreementId?: string
}

const RecentPayments = ({ payments, agreementId }: RecentPaymentsProps) => {
  const navigation = useNavigation<Navigation>()
  if (payments.length === 0) {
    return null
  }
  return (
    <>
      <SectionTitle text={translate('RECENT_PAYMENTS')} />
      {payments.map((payment) => (
        <PaymentCard key={payment.id} item={payment} />
      ))}
      <ActionButton
        variant="link"
        label={translate('SEE_ALL')}
        onPress={() => navigation.navigate('Transactions', { agreementId })}
      />
    </>
  )
}

export default RecentPayments
