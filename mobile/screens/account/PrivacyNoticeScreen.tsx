import PrivacyNotice from '@/components/account/PrivacyNotice'
import Banner from '@/components/feedback/Banner'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useAccount } from '@/context/AccountContext'
import { translate } from '@/lang/translate'
import { formatDate } from '@/utils/dates'

const PrivacyNoticeScreen = () => {
  const consentedAt = useAccount().privacy_consent_at
  return (
    <ScreenContainer>
      <PrivacyNotice />
      {consentedAt !== null && (
        <Banner
          tone="success"
          text={translate('PRIVACY_AGREED_ON', { date: formatDate(consentedAt) })}
        />
      )}
    </ScreenContainer>
  )
}

export default PrivacyNoticeScreen
