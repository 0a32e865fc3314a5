import { useState } from 'react'

import StatusChips from '@/components/fields/StatusChips'
import RecordList from '@/components/layout/RecordList'
import BrowseButton from '@/components/marketplace/BrowseButton'
import ConsultationCard from '@/components/marketplace/ConsultationCard'
import { useAccount } from '@/context/AccountContext'
import { useConsultations } from '@/hooks/consultations'
import { translate } from '@/lang/translate'

type Filter = 'needs_reply' | 'replied' | 'closed'

const ConsultationsScreen = () => {
  const isAgent = useAccount().role === 'agent'
  const [filter, setFilter] = useState<Filter | undefined>(isAgent ? 'needs_reply' : undefined)

  return (
    <RecordList
      query={useConsultations(
        filter === 'needs_reply' ? { needs_reply: true } : { status: filter },
      )}
      ItemComponent={ConsultationCard}
      header={
        isAgent && (
          <StatusChips
            statuses={['needs_reply', 'replied', 'closed']}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      emptyState={{
        icon: 'forum',
        title: translate('NO_CONSULTATIONS'),
        text: translate(isAgent ? 'NO_WORK_TEXT' : 'NO_CONSULTATIONS_TEXT'),
        children: !isAgent && <BrowseButton />,
      }}
    />
  )
}

export default ConsultationsScreen
