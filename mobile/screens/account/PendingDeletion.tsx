import ActionButton from '@/components/buttons/ActionButton'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import { useDeletionRequest, useWithdrawDeletionRequest } from '@/hooks/account'
import { translate } from '@/lang/translate'
import { formatDate } from '@/utils/dates'

interface PendingDeletionProps {
  requestedAt: string
}

const PendingDeletion = ({ requestedAt }: PendingDeletionProps) => {
  const query = useDeletionRequest(requestedAt)
  const withdrawRequest = useWithdrawDeletionRequest()

  if (!query.data) {
    return <QueryFallback query={query} />
  }
  const { erase_after, has_unsettled_money, can_withdraw } = query.data
  return (
    <>
      <Banner
        tone="warning"
        title={translate('DELETION_RECORDED')}
        text={translate(has_unsettled_money ? 'DELETION_AFTER_LOAN' : 'DELETION_ON_DATE', {
          date: formatDate(erase_after),
        })}
      />
      {can_withdraw && (
        <ActionButton
          needsNetwork
          variant="secondary"
          label={translate('WITHDRAW_DELETION')}
          onPress={withdrawRequest}
        />
      )}
    </>
  )
}

export default PendingDeletion
