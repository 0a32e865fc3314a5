import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import QueryFallback from '@/components/feedback/QueryFallback'
import OpenPaymentBanners from '@/components/financing/OpenPaymentBanners'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useAgreement } from '@/hooks/agreements'
import { usePaymentOptions } from '@/hooks/payments'
import { translate } from '@/lang/translate'
import PayForm from '@/screens/financing/PayForm'
import type { ScreenProps } from '@/types/navigation'
import { formatUgx } from '@/utils/numbers'

const PayScreen = ({ navigation, route }: ScreenProps<'Pay'>) => {
  const { agreementId } = route.params
  const agreement = useAgreement(agreementId)
  const options = usePaymentOptions(agreementId)

  if (!agreement.data || !options.data) {
    return <QueryFallback query={agreement.data ? options : agreement} />
  }
  return (
    <ScreenContainer>
      <OpenPaymentBanners payments={options.data.open_payments} />
      <Card title={agreement.data.vehicle_name}>
        <FactRow
          label={translate('OUTSTANDING')}
          value={formatUgx(agreement.data.outstanding_ugx)}
        />
      </Card>
      <PayForm
        agreement={agreement.data}
        options={options.data}
        onCreated={(paymentId) => navigation.replace('Payment', { paymentId })}
      />
    </ScreenContainer>
  )
}

export default PayScreen
