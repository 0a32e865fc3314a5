import { useState } from 'react'

import ActionButton from '@/components/buttons/ActionButton'
import StatusChips from '@/components/fields/StatusChips'
import RecordList from '@/components/layout/RecordList'
import { useAccount } from '@/context/AccountContext'
import { useDealers } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import DealerCard from '@/screens/reviewer/DealerCard'
import { VERIFICATION_STATUSES } from '@/screens/reviewer/VerificationActions'
import type { VerificationStatus } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'

/** The reviewers' queue, and an agent's own dealers. */
const DealersScreen = ({ navigation }: ScreenProps<'Dealers'>) => {
  const isReviewer = useAccount().role === 'reviewer'
  const [status, setStatus] = useState<VerificationStatus | undefined>(
    isReviewer ? 'pending' : undefined,
  )

  return (
    <RecordList
      query={useDealers(status)}
      ItemComponent={DealerCard}
      header={
        isReviewer && (
          <StatusChips statuses={VERIFICATION_STATUSES} value={status} onChange={setStatus} />
        )
      }
      emptyState={{
        icon: 'storefront',
        title: translate('NO_DEALERS'),
        text: translate(isReviewer ? 'NO_WORK_TEXT' : 'NO_DEALERS_TEXT'),
      }}
      footer={
        !isReviewer && (
          <ActionButton
            needsNetwork
            label={translate('ADD_DEALER')}
            onPress={() => navigation.navigate('DealerForm')}
          />
        )
      }
    />
  )
}

export default DealersScreen
