import { useState } from 'react'

import StatusChips from '@/components/fields/StatusChips'
import RecordList from '@/components/layout/RecordList'
import { usePaymentExceptions } from '@/hooks/payments'
import { translate } from '@/lang/translate'
import PaymentExceptionCard from '@/screens/agent/PaymentExceptionCard'

const PaymentExceptionsScreen = () => {
  const [status, setStatus] = useState<'open' | 'closed' | undefined>('open')
  return (
    <RecordList
      query={usePaymentExceptions(status && status === 'open')}
      ItemComponent={PaymentExceptionCard}
      header={<StatusChips statuses={['open', 'closed']} value={status} onChange={setStatus} />}
      emptyState={{
        icon: 'task-alt',
        title: translate('NO_EXCEPTIONS'),
        text: translate('NO_EXCEPTIONS_TEXT'),
      }}
    />
  )
}

export default PaymentExceptionsScreen
