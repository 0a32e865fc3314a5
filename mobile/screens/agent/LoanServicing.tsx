import OtherPartyCard from '@/components/account/OtherPartyCard'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import RecentPayments from '@/components/financing/RecentPayments'
import { useCancelAgreement, useMarkDefaulted, useRecordHandover } from '@/hooks/agreements'
import { usePayments } from '@/hooks/payments'
import { translate } from '@/lang/translate'
import type { AgreementDetail } from '@/types/api.generated'

const RECENT_PAYMENT_COUNT = 3

interface LoanServicingProps {
  agreement: AgreementDetail
}

/** The agent's part of an agreement's screen. */
const LoanServicing = ({ agreement }: LoanServicingProps) => {
  const payments = usePayments({ agreement: agreement.id }).data ?? []
  const recordHandover = useRecordHandover(agreement.id)
  const markDefaulted = useMarkDefaulted(agreement.id)
  const cancelAgreement = useCancelAgreement(agreement.id)
  const isCancelled = agreement.status === 'cancelled'

  return (
    <>
      <OtherPartyCard record={agreement} />
      {!isCancelled && agreement.handed_over_at === null && (
        <ConfirmButton
          variant="secondary"
          icon="key"
          label={translate('RECORD_HANDOVER')}
          message={translate('RECORD_HANDOVER_TEXT')}
          onConfirm={() => recordHandover()}
        />
      )}
      {agreement.can_default && (
        <ConfirmButton
          label={translate('MARK_DEFAULTED')}
          message={translate('MARK_DEFAULTED_TEXT')}
          reasonLabel={translate('REASON')}
          onConfirm={markDefaulted}
        />
      )}
      {!isCancelled && agreement.paid_ugx === 0 && (
        <ConfirmButton
          label={translate('CANCEL_AGREEMENT')}
          message={translate('CANCEL_AGREEMENT_TEXT')}
          reasonLabel={translate('REASON')}
          onConfirm={cancelAgreement}
        />
      )}
      <RecentPayments
        payments={payments.slice(0, RECENT_PAYMENT_COUNT)}
        agreementId={agreement.id}
      />
    </>
  )
}

export default LoanServicing
