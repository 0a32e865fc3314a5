import KycBanner from '@/components/account/KycBanner'
import Card from '@/components/base/Card'
import Touchable from '@/components/base/Touchable'
import ActionButton from '@/components/buttons/ActionButton'
import QueryFallback from '@/components/feedback/QueryFallback'
import BalanceSummary from '@/components/financing/BalanceSummary'
import NextStep from '@/components/financing/NextStep'
import OpenPaymentBanners from '@/components/financing/OpenPaymentBanners'
import RecentPayments from '@/components/financing/RecentPayments'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useDashboard } from '@/hooks/agreements'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { formatUgx } from '@/utils/numbers'

const DashboardScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const query = useDashboard()

  if (!query.data) {
    return <QueryFallback query={query} />
  }
  const { kyc_status, agreements, recent_payments, progress } = query.data

  return (
    <ScreenContainer query={query}>
      <KycBanner status={kyc_status} onPress={() => navigation.navigate('Kyc')} />
      <OpenPaymentBanners payments={recent_payments} />
      {progress && <NextStep progress={progress} />}
      {agreements.map((agreement) => (
        <Card key={agreement.id}>
          <Touchable
            onPress={() => navigation.navigate('Agreement', { agreementId: agreement.id })}
          >
            <BalanceSummary agreement={agreement} />
          </Touchable>
          <ActionButton
            needsNetwork
            label={translate('PAY_AMOUNT', { amount: formatUgx(agreement.pay_now_ugx) })}
            onPress={() => navigation.navigate('Pay', { agreementId: agreement.id })}
          />
          <ActionButton
            variant="link"
            label={translate('VIEW_SCHEDULE')}
            onPress={() => navigation.navigate('Agreement', { agreementId: agreement.id })}
          />
        </Card>
      ))}
      <RecentPayments payments={recent_payments} />
    </ScreenContainer>
  )
}

export default DashboardScreen
