import { useNavigation } from '@react-navigation/native'

import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import { useAccount } from '@/context/AccountContext'
import { useCancelCashRequest, useReversePayment } from '@/hooks/payments'
import { useFileSharing } from '@/hooks/useFileSharing'
import { translate } from '@/lang/translate'
import type { PaymentDetail } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'

interface PaymentActionsProps {
  payment: PaymentDetail
}

const PaymentActions = ({ payment }: PaymentActionsProps) => {
  const navigation = useNavigation<Navigation>()
  const { role } = useAccount()
  const { shareReceipt } = useFileSharing()
  const cancelRequest = useCancelCashRequest(payment.id)
  const reversePayment = useReversePayment(payment.id)
  const { status, agreement_id: agreementId } = payment

  return (
    <>
      {status === 'success' && (
        <ActionButton
          needsNetwork
          icon="share"
          label={translate('SHARE_RECEIPT')}
          onPress={() => shareReceipt(payment)}
        />
      )}
      {role === 'buyer' && status === 'failed' && (
        <ActionButton
          needsNetwork
          label={translate('TRY_AGAIN')}
          onPress={() => navigation.replace('Pay', { agreementId })}
        />
      )}
      {role === 'agent' && status === 'awaiting_cash' && (
        <ActionButton
          needsNetwork
          label={translate('RECORD_CASH')}
          onPress={() => navigation.replace('RecordCash', { agreementId })}
        />
      )}
      <ActionButton
        variant="secondary"
        label={translate('VIEW_AGREEMENT')}
        onPress={() => navigation.popTo('Agreement', { agreementId })}
      />
      {role === 'buyer' && (
        <ActionButton
          variant="link"
          label={translate('PAYMENT_HELP')}
          onPress={() => navigation.navigate('Help', { paymentReference: payment.reference })}
        />
      )}
      {role === 'buyer' && status === 'awaiting_cash' && (
        <ConfirmButton
          label={translate('CANCEL_CASH')}
          message={translate('CANCEL_CASH_TEXT')}
          onConfirm={() => cancelRequest()}
        />
      )}
      {role === 'agent' && status === 'success' && payment.method === 'cash' && (
        <ConfirmButton
          label={translate('REVERSE_PAYMENT')}
          message={translate('REVERSE_PAYMENT_TEXT')}
          reasonLabel={translate('REASON')}
          onConfirm={reversePayment}
        />
      )}
    </>
  )
}

export default PaymentActions
