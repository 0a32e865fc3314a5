import { useState } from 'react'

import StatusChips from '@/components/fields/StatusChips'
import PaymentCard from '@/components/financing/PaymentCard'
import RecordList from '@/components/layout/RecordList'
import { useAccount } from '@/context/AccountContext'
import { usePayments } from '@/hooks/payments'
import { translate } from '@/lang/translate'
import AgreementChips from '@/screens/financing/AgreementChips'
import type { PaymentStatus } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'

const STATUSES: PaymentStatus[] = [
  'success',
  'pending',
  'awaiting_cash',
  'failed',
  'cancelled',
  'reversed',
]

const TransactionsScreen = ({ route }: ScreenProps<'Transactions'>) => {
  const isBuyer = useAccount().role === 'buyer'
  const [agreementId, setAgreementId] = useState(route.params?.agreementId)
  const [status, setStatus] = useState<PaymentStatus>()

  return (
    <RecordList
      query={usePayments({ agreement: agreementId, status })}
      ItemComponent={PaymentCard}
      header={
        <>
          {isBuyer && <AgreementChips value={agreementId} onChange={setAgreementId} />}
          <StatusChips statuses={STATUSES} value={status} onChange={setStatus} />
        </>
      }
      emptyState={{
        icon: 'receipt-long',
        title: translate('NO_TRANSACTIONS'),
        text: translate(status ? 'CHANGE_SEARCH' : 'NO_TRANSACTIONS_TEXT'),
      }}
    />
  )
}

export default TransactionsScreen
