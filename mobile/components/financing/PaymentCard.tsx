import { useNavigation } from '@react-navigation/native'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import RecordHeader from '@/components/base/RecordHeader'
import type { ItemProps } from '@/components/layout/RecordList'
import { useAccount } from '@/context/AccountContext'
import { translate } from '@/lang/translate'
import type { Payment, PaymentSummary } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatDateTime } from '@/utils/dates'
import { formatUgx } from '@/utils/numbers'
import { formatPaymentMethod } from '@/utils/payments'

const PaymentCard = ({ item: payment }: ItemProps<PaymentSummary | Payment>) => {
  const navigation = useNavigation<Navigation>()
  const isAgent = useAccount().role === 'agent'
  return (
    <Card onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}>
      <RecordHeader
        title={formatUgx(payment.amount_ugx)}
        subtitle={`${formatPaymentMethod(payment.method)} · ${formatDateTime(payment.created_at)}`}
        status={payment.status}
      />
      {'vehicle_name' in payment && (
        <AppText>{`${payment.reference} · ${isAgent ? formatName(payment.buyer_name) : payment.vehicle_name}`}</AppText>
      )}
      {payment.refund_due_ugx > 0 && (
        <FactRow
          label={translate('EXCEPTION_REFUND_DUE')}
          value={formatUgx(payment.refund_due_ugx)}
          color="primary"
        />
      )}
    </Card>
  )
}

export default PaymentCard
