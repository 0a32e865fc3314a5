import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useAgreement } from '@/hooks/agreements'
import { usePaymentOptions } from '@/hooks/payments'
import { translate } from '@/lang/translate'
import CashReceiptForm from '@/screens/agent/CashReceiptForm'
import type { ScreenProps } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatUgx } from '@/utils/numbers'

const RecordCashScreen = ({ route }: ScreenProps<'RecordCash'>) => {
  const { agreementId } = route.params
  const agreement = useAgreement(agreementId)
  const options = usePaymentOptions(agreementId)

  if (!agreement.data || !options.data) {
    return <QueryFallback query={agreement.data ? options : agreement} />
  }
  const cashRequest = options.data.open_payments.find(({ status }) => status === 'awaiting_cash')

  return (
    <ScreenContainer>
      <Card title={formatName(agreement.data.buyer_name)}>
        <FactRow label={translate('VEHICLE')} value={agreement.data.vehicle_name} />
        <FactRow
          label={translate('OUTSTANDING')}
          value={formatUgx(agreement.data.outstanding_ugx)}
        />
        <FactRow label={translate('REFERENCE')} value={cashRequest?.reference} />
        <FactRow
          label={translate('AMOUNT_EXPECTED')}
          value={formatUgx(cashRequest?.amount_ugx ?? agreement.data.pay_now_ugx)}
        />
      </Card>
      <CashReceiptForm agreementId={agreementId} cashRequestId={cashRequest?.id} />
    </ScreenContainer>
  )
}

export default RecordCashScreen
