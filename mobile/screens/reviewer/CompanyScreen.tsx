import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import CompanyFacts from '@/components/marketplace/CompanyFacts'
import { useAgents, useCompany, useRemoveAgent } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import VerificationActions from '@/screens/reviewer/VerificationActions'
import type { ScreenProps } from '@/types/navigation'
import { formatPrimaryContact } from '@/utils/contacts'

const CompanyScreen = ({ navigation, route }: ScreenProps<'Company'>) => {
  const { companyId } = route.params
  const query = useCompany(companyId)
  const agents = useAgents(companyId)
  const removeAgent = useRemoveAgent(companyId)
  const company = query.data

  if (!company) {
    return <QueryFallback query={query} />
  }
  return (
    <ScreenContainer
      query={query}
      footer={
        <ActionButton
          needsNetwork
          label={translate('ADD_AGENT')}
          onPress={() => navigation.navigate('AgentForm', { companyId })}
        />
      }
    >
      <Card>
        <RecordHeader title={company.name} status={company.status} />
        <Banner tone="danger" text={company.status_reason} />
        <CompanyFacts company={company} />
        <VerificationActions kind="companies" business={company} />
      </Card>
      <Card title={translate('AGENTS')}>
        {!agents.data && <QueryFallback query={agents} />}
        {agents.data?.length === 0 && (
          <AppText color="secondaryText">{translate('NO_AGENTS_TEXT')}</AppText>
        )}
        {agents.data?.map((agent) => (
          <Row key={agent.id}>
            <Stack gap="none" isFlexible>
              <AppText variant="strong">{agent.full_name}</AppText>
              <AppText variant="label">{formatPrimaryContact(agent)}</AppText>
            </Stack>
            <ConfirmButton
              label={translate('REMOVE')}
              message={translate('REMOVE_AGENT_TEXT', { name: agent.full_name })}
              onConfirm={() => removeAgent(agent.id)}
            />
          </Row>
        ))}
      </Card>
    </ScreenContainer>
  )
}

export default CompanyScreen
