import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import RecordHeader from '@/components/base/RecordHeader'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import MenuRow from '@/components/buttons/MenuRow'
import type { ItemProps } from '@/components/layout/RecordList'
import { useCloseException } from '@/hooks/payments'
import { toKeySuffix, translate } from '@/lang/translate'
import type { PaymentException } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatDate } from '@/utils/dates'
import { formatUgx } from '@/utils/numbers'

const PaymentExceptionCard = ({ item: exception }: ItemProps<PaymentException>) => {
  const navigation = useNavigation<Navigation>()
  const closeException = useCloseException(exception.id)
  const kindKey = `EXCEPTION_${toKeySuffix(exception.kind)}` as const

  return (
    <Card>
      <RecordHeader
        title={translate(kindKey)}
        subtitle={`${formatName(exception.buyer_name)} · ${formatDate(exception.created_at)}`}
        status={exception.closed_at ? 'closed' : 'open'}
      />
      <FactRow label={translate('PAYMENT')} value={formatUgx(exception.amount_ugx)} />
      {exception.kind === 'refund_due' && (
        <FactRow
          label={translate('ABOVE_BALANCE')}
          value={formatUgx(exception.excess_ugx)}
          color="danger"
        />
      )}
      <FactRow
        label={translate('PROVIDER_REPORTED')}
        value={exception.reported_amount}
        color="danger"
      />
      <FactRow label={translate('NOTE')} value={exception.note} />
      <MenuRow
        icon="receipt-long"
        label={exception.payment_reference}
        onPress={() => navigation.navigate('Payment', { paymentId: exception.payment_id })}
      />
      {exception.closed_at === null && (
        <ConfirmButton
          variant="secondary"
          label={translate(`${kindKey}_ACTION`)}
          message={translate(`${kindKey}_TEXT`)}
          reasonLabel={translate('NOTE')}
          onConfirm={closeException}
        />
      )}
    </Card>
  )
}

export default PaymentExceptionCard
