import OtherPartyCard from '@/components/account/OtherPartyCard'
import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import { formatStatus } from '@/components/base/StatusChip'
import ActionButton from '@/components/buttons/ActionButton'
import ButtonRow from '@/components/buttons/ButtonRow'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import BalanceSummary from '@/components/financing/BalanceSummary'
import CostBreakdown from '@/components/financing/CostBreakdown'
import ScheduleTable from '@/components/financing/ScheduleTable'
import TermRows from '@/components/financing/TermRows'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useAccount } from '@/context/AccountContext'
import { useAgreement } from '@/hooks/agreements'
import { useFileSharing } from '@/hooks/useFileSharing'
import { translate } from '@/lang/translate'
import LoanServicing from '@/screens/agent/LoanServicing'
import type { ScreenProps } from '@/types/navigation'
import { formatDate } from '@/utils/dates'

const AgreementScreen = ({ navigation, route }: ScreenProps<'Agreement'>) => {
  const { agreementId } = route.params
  const isAgent = useAccount().role === 'agent'
  const { shareStatement } = useFileSharing()
  const query = useAgreement(agreementId)
  const agreement = query.data

  if (!agreement) {
    return <QueryFallback query={query} />
  }
  const isPayable = agreement.outstanding_ugx > 0

  return (
    <ScreenContainer
      query={query}
      footer={
        isPayable && (
          <ActionButton
            needsNetwork
            label={translate(isAgent ? 'RECORD_CASH' : 'PAY')}
            onPress={() => navigation.navigate(isAgent ? 'RecordCash' : 'Pay', { agreementId })}
          />
        )
      }
    >
      <Banner tone="danger" title={formatStatus(agreement.status)} text={agreement.status_reason} />
      <Card>
        <BalanceSummary agreement={agreement} />
      </Card>
      <ButtonRow>
        {!isAgent && isPayable && (
          <ActionButton
            variant="secondary"
            label={translate('SET_REMINDER')}
            onPress={() => navigation.navigate('Reminders', { agreementId })}
          />
        )}
        <ActionButton
          variant="secondary"
          label={translate('VIEW_TRANSACTIONS')}
          onPress={() => navigation.navigate('Transactions', { agreementId })}
        />
        <ActionButton
          needsNetwork
          variant="secondary"
          label={translate('SHARE_STATEMENT')}
          onPress={() => shareStatement(agreement)}
        />
      </ButtonRow>
      {isAgent && <LoanServicing agreement={agreement} />}
      <Card title={translate('AGREEMENT_TERMS')}>
        <FactRow label={translate('START_DATE')} value={formatDate(agreement.start_date)} />
        <FactRow
          label={translate('HANDED_OVER')}
          value={agreement.handed_over_at && formatDate(agreement.handed_over_at)}
        />
        <TermRows terms={agreement} />
        <CostBreakdown cost={agreement} />
      </Card>
      {agreement.status !== 'cancelled' && <ScheduleTable instalments={agreement.instalments} />}
      {!isAgent && <OtherPartyCard record={agreement} />}
    </ScreenContainer>
  )
}

export default AgreementScreen
