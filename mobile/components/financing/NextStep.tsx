import { useNavigation } from '@react-navigation/native'

import ActionButton from '@/components/buttons/ActionButton'
import StateMessage from '@/components/feedback/StateMessage'
import FinancingSteps from '@/components/financing/FinancingSteps'
import BrowseButton from '@/components/marketplace/BrowseButton'
import { translate } from '@/lang/translate'
import type { Progress } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'

interface NextStepProps {
  progress: Progress
}

/** The Dashboard of a buyer with nothing to repay. */
const NextStep = ({ progress: { step, consultation_id: consultationId } }: NextStepProps) => {
  const navigation = useNavigation<Navigation>()
  const waitsForBuyer = step === 'verify_identity' || step === 'answer_offer'
  return (
    <>
      <FinancingSteps step={step}>
        {step === 'verify_identity' && (
          <ActionButton
            label={translate('VERIFY_NOW')}
            onPress={() => navigation.navigate('Kyc')}
          />
        )}
        {consultationId !== null && (
          <ActionButton
            variant={waitsForBuyer ? 'primary' : 'secondary'}
            label={translate(waitsForBuyer ? 'SEE_OFFER' : 'OPEN_CONSULTATION')}
            onPress={() => navigation.navigate('Consultation', { consultationId })}
          />
        )}
      </FinancingSteps>
      <StateMessage
        icon="directions-car"
        title={translate('NO_FINANCING')}
        text={translate('NO_FINANCING_TEXT')}
      >
        <BrowseButton variant={waitsForBuyer ? 'secondary' : 'primary'} />
      </StateMessage>
    </>
  )
}

export default NextStep
