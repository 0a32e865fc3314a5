import Banner from '@/components/feedback/Banner'
import { toKeySuffix, translate } from '@/lang/translate'
import type { KycStatus } from '@/types/api.generated'

const TONES = { none: 'warning', pending: 'info', approved: 'success', rejected: 'danger' } as const

interface KycBannerProps {
  status: KycStatus
  onPress?: () => void
}

const KycBanner = ({ status, onPress }: KycBannerProps) => (
  <Banner
    tone={TONES[status]}
    title={status === 'approved' ? undefined : translate(`KYC_${toKeySuffix(status)}_TITLE`)}
    text={translate(`KYC_${toKeySuffix(status)}_TEXT`)}
    onPress={onPress}
  />
)

export default KycBanner
