import { formatStatus } from '@/components/base/StatusChip'
import Banner from '@/components/feedback/Banner'
import { translate } from '@/lang/translate'
import type { Company } from '@/types/api.generated'

interface VerificationBannerProps {
  company: Company
}

const VerificationBanner = ({ company: { status, status_reason } }: VerificationBannerProps) =>
  status !== 'verified' && (
    <Banner
      tone={status === 'pending' ? 'warning' : 'danger'}
      title={formatStatus(status)}
      text={`${translate('COMPANY_NOT_VERIFIED_TEXT')} ${status_reason}`}
    />
  )

export default VerificationBanner
