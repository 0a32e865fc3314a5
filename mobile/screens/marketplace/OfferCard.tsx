import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import KeyAmount from '@/components/base/KeyAmount'
import RecordHeader from '@/components/base/RecordHeader'
import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import CostBreakdown from '@/components/financing/CostBreakdown'
import TermRows from '@/components/financing/TermRows'
import { useAccount } from '@/context/AccountContext'
import { useAnswerOffer } from '@/hooks/consultations'
import { translate } from '@/lang/translate'
import type { ConsultationDetail, Offer } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatDateTime } from '@/utils/dates'
import { formatUgx } from '@/utils/numbers'

interface OfferCardProps {
  consultation: ConsultationDetail
  offer: Offer
}

const OfferCard = ({ consultation, offer }: OfferCardProps) => {
  const navigation = useNavigation<Navigation>()
  const { role } = useAccount()
  const answerOffer = useAnswerOffer(consultation.id, offer.id)
  const isOpen = offer.status === 'open'
  const awaitsAgreement = offer.status === 'accepted' && offer.vehicle.status === 'listed'

  return (
    <Card>
      <RecordHeader
        title={translate('OFFER')}
        subtitle={offer.vehicle.name}
        status={offer.status}
      />
      <KeyAmount label={translate('MONTHLY_INSTALMENT')} amountUgx={offer.cost.instalment_ugx} />
      <FactRow label={translate('PRICE')} value={formatUgx(offer.price_ugx)} />
      <TermRows terms={offer} />
      {isOpen && (
        <FactRow label={translate('VALID_UNTIL')} value={formatDateTime(offer.expires_at)} />
      )}
      <CostBreakdown cost={offer.cost} />
      {role === 'buyer' && isOpen && (
        <>
          <ConfirmButton
            variant="primary"
            label={translate('ACCEPT_OFFER')}
            message={translate('ACCEPT_OFFER_TEXT')}
            onConfirm={() => answerOffer('accept')}
          />
          <ConfirmButton
            label={translate('DECLINE_OFFER')}
            message={translate('DECLINE_OFFER_TEXT')}
            onConfirm={() => answerOffer('decline')}
          />
        </>
      )}
      {role === 'agent' && awaitsAgreement && (
        <ActionButton
          needsNetwork
          label={translate('CREATE_AGREEMENT')}
          onPress={() => navigation.navigate('AgreementForm', { buyer: consultation.buyer, offer })}
        />
      )}
    </Card>
  )
}

export default OfferCard
