import ButtonRow from '@/components/buttons/ButtonRow'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import { useVerificationActions } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { Company, Dealer, VerificationStatus } from '@/types/api.generated'

export const VERIFICATION_STATUSES: VerificationStatus[] = [
  'pending',
  'verified',
  'rejected',
  'suspended',
]

interface VerificationActionsProps {
  kind: 'companies' | 'dealers'
  business: Company | Dealer
}

const VerificationActions = ({
  kind,
  business: { id, name, status },
}: VerificationActionsProps) => {
  const { verifyBusiness, rejectBusiness, suspendBusiness } = useVerificationActions(kind, id)
  return (
    <ButtonRow>
      {status === 'pending' && (
        <ConfirmButton
          label={translate('REJECT')}
          message={translate('REJECT_BUSINESS_TEXT', { name })}
          reasonLabel={translate('REASON')}
          onConfirm={rejectBusiness}
        />
      )}
      {status === 'verified' && (
        <ConfirmButton
          label={translate('SUSPEND')}
          message={translate('SUSPEND_BUSINESS_TEXT', { name })}
          reasonLabel={translate('REASON')}
          onConfirm={suspendBusiness}
        />
      )}
      {status !== 'verified' && (
        <ConfirmButton
          variant="secondary"
          label={translate('VERIFY')}
          message={translate('VERIFY_BUSINESS_TEXT', { name })}
          onConfirm={() => verifyBusiness()}
        />
      )}
    </ButtonRow>
  )
}

export default VerificationActions
