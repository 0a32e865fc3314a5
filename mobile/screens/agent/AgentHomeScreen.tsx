import VerificationBanner from '@/components/account/VerificationBanner'
import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import KeyAmount from '@/components/base/KeyAmount'
import ProgressBar from '@/components/base/ProgressBar'
import Stack from '@/components/base/Stack'
import MenuRow from '@/components/buttons/MenuRow'
import QueryFallback from '@/components/feedback/QueryFallback'
import ArrearsChart from '@/components/financing/ArrearsChart'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useEmployerId } from '@/context/AccountContext'
import { useCompany } from '@/hooks/companies'
import { usePortfolio } from '@/hooks/reports'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { formatInteger, formatPercent, formatUgx } from '@/utils/numbers'

const AgentHomeScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const query = usePortfolio()
  const company = useCompany(useEmployerId()).data
  const portfolio = query.data

  if (!portfolio) {
    return <QueryFallback query={query} />
  }
  const { waiting } = portfolio
  const openArrears = () => navigation.navigate('LoanBook', { filter: 'in_arrears' })

  return (
    <ScreenContainer query={query}>
      {company && <VerificationBanner company={company} />}
      <Card onPress={() => navigation.navigate('LoanBook')}>
        <KeyAmount label={translate('OUTSTANDING')} amountUgx={portfolio.outstanding_ugx} />
        <FactRow
          label={translate('LIVE_AGREEMENTS')}
          value={formatInteger(portfolio.agreement_count)}
        />
      </Card>
      <Card title={translate('WAITING_FOR_YOU')}>
        <Stack gap="none">
          <MenuRow
            icon="forum"
            label={translate('CONSULTATIONS')}
            count={waiting.consultation_count}
            onPress={() => navigation.navigate('Consultations')}
          />
          <MenuRow
            icon="event"
            label={translate('INSPECTIONS')}
            count={waiting.inspection_count}
            onPress={() => navigation.navigate('Inspections')}
          />
          <MenuRow
            icon="payments"
            label={translate('CASH_QUEUE')}
            count={waiting.cash_request_count}
            onPress={() => navigation.navigate('CashQueue')}
          />
          <MenuRow
            icon="report-problem"
            label={translate('PAYMENT_EXCEPTIONS')}
            count={waiting.exception_count}
            onPress={() => navigation.navigate('PaymentExceptions')}
          />
        </Stack>
      </Card>
      <Card title={translate('THIS_MONTH')} onPress={() => navigation.navigate('Transactions')}>
        <ProgressBar
          label={translate('COLLECTED')}
          value={portfolio.collected_this_month_ugx}
          total={portfolio.due_this_month_ugx}
        />
        <FactRow
          label={translate('COLLECTED')}
          value={formatUgx(portfolio.collected_this_month_ugx)}
        />
        <FactRow label={translate('STATUS_DUE')} value={formatUgx(portfolio.due_this_month_ugx)} />
      </Card>
      <Card title={translate('AT_RISK')} onPress={openArrears}>
        <FactRow
          label={translate('PORTFOLIO_SHARE')}
          value={formatPercent(portfolio.at_risk_pct)}
          color={portfolio.at_risk_ugx ? 'danger' : 'text'}
        />
        <FactRow label={translate('OUTSTANDING')} value={formatUgx(portfolio.at_risk_ugx)} />
      </Card>
      <ArrearsChart buckets={portfolio.arrears_by_age} onPress={openArrears} />
    </ScreenContainer>
  )
}

export default AgentHomeScreen
