import PrivacyNotice from '@/components/account/PrivacyNotice'
import AppText from '@/components/base/AppText'
import ActionButton from '@/components/buttons/ActionButton'
import Spinner from '@/components/feedback/Spinner'
import { useAccount } from '@/context/AccountContext'
import { useRecordPrivacyConsent } from '@/hooks/account'
import { useKycDraft } from '@/hooks/kyc'
import { translate } from '@/lang/translate'
import KycForm from '@/screens/account/KycForm'

/** The privacy notice until the buyer has agreed to it, and then the form. */
const KycSubmission = () => {
  const account = useAccount()
  const recordConsent = useRecordPrivacyConsent()
  const draft = useKycDraft()

  if (!account.privacy_consent_at) {
    return (
      <>
        <AppText>{translate('PRIVACY_INTRODUCTION')}</AppText>
        <PrivacyNotice />
        <ActionButton
          needsNetwork
          label={translate('AGREE_AND_CONTINUE')}
          onPress={recordConsent}
        />
      </>
    )
  }
  // A draft that cannot be read leaves an empty form.
  return draft.isPending ? <Spinner /> : <KycForm draft={draft.data ?? null} />
}

export default KycSubmission
