import { useState } from 'react'

import StatusChips from '@/components/fields/StatusChips'
import RecordList from '@/components/layout/RecordList'
import BrowseButton from '@/components/marketplace/BrowseButton'
import InspectionCard from '@/components/marketplace/InspectionCard'
import { useAccount } from '@/context/AccountContext'
import { useInspections } from '@/hooks/inspections'
import { translate } from '@/lang/translate'
import type { InspectionStatus } from '@/types/api.generated'

const STATUSES: InspectionStatus[] = ['requested', 'confirmed', 'rescheduled', 'done', 'cancelled']

const InspectionsScreen = () => {
  const isAgent = useAccount().role === 'agent'
  const [status, setStatus] = useState<InspectionStatus | undefined>(
    isAgent ? 'requested' : undefined,
  )

  return (
    <RecordList
      query={useInspections(status)}
      ItemComponent={InspectionCard}
      header={isAgent && <StatusChips statuses={STATUSES} value={status} onChange={setStatus} />}
      emptyState={{
        icon: 'event',
        title: translate('NO_INSPECTIONS'),
        text: translate(isAgent ? 'NO_WORK_TEXT' : 'NO_INSPECTIONS_TEXT'),
        children: !isAgent && <BrowseButton />,
      }}
    />
  )
}

export default InspectionsScreen
