import OtherPartyCard from '@/components/account/OtherPartyCard'
import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import RecordHeader from '@/components/base/RecordHeader'
import MenuRow from '@/components/buttons/MenuRow'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import MessageBubble from '@/components/marketplace/MessageBubble'
import { useAccount } from '@/context/AccountContext'
import { useConsultation } from '@/hooks/consultations'
import { toKeySuffix, translate } from '@/lang/translate'
import ConsultationActions from '@/screens/marketplace/ConsultationActions'
import OfferCard from '@/screens/marketplace/OfferCard'
import type { ScreenProps } from '@/types/navigation'
import { formatUgx } from '@/utils/numbers'

const ConsultationScreen = ({ navigation, route }: ScreenProps<'Consultation'>) => {
  const { role } = useAccount()
  const query = useConsultation(route.params.consultationId)
  const consultation = query.data

  if (!consultation) {
    return <QueryFallback query={query} />
  }
  const entries = [...consultation.messages, ...consultation.offers].sort(
    (first, second) => Date.parse(first.created_at) - Date.parse(second.created_at),
  )

  return (
    <ScreenContainer query={query}>
      <Card>
        <RecordHeader
          title={consultation.vehicle_name ?? translate('GENERAL_ADVICE')}
          status={consultation.status}
        />
        <FactRow
          label={translate('CONTACT_CHANNEL')}
          value={translate(`CHANNEL_${toKeySuffix(consultation.channel)}`)}
        />
        {consultation.budget_ugx !== null && (
          <FactRow label={translate('DEPOSIT_BUDGET')} value={formatUgx(consultation.budget_ugx)} />
        )}
        {role === 'buyer' && (
          <MenuRow
            icon="account-balance"
            label={consultation.company_name}
            onPress={() =>
              navigation.push('CompanyProfile', { companyId: consultation.company.id })
            }
          />
        )}
      </Card>
      {role === 'agent' && <OtherPartyCard record={consultation} />}

      <MessageBubble
        body={consultation.message}
        sentAt={consultation.created_at}
        isOwn={role === 'buyer'}
      />
      {entries.map((entry) =>
        'body' in entry ? (
          <MessageBubble
            key={entry.id}
            body={entry.body}
            sentAt={entry.created_at}
            isOwn={entry.author_role === role}
          />
        ) : (
          <OfferCard key={entry.id} consultation={consultation} offer={entry} />
        ),
      )}
      <Banner
        tone="danger"
        title={translate('REQUEST_DECLINED')}
        text={consultation.decline_reason}
      />
      {consultation.status !== 'closed' && <ConsultationActions consultation={consultation} />}
    </ScreenContainer>
  )
}

export default ConsultationScreen
