import KycQueueCard from '@/components/account/KycQueueCard'
import RecordList from '@/components/layout/RecordList'
import { useKycDocuments } from '@/hooks/kyc'
import { translate } from '@/lang/translate'

const KycQueueScreen = () => (
  <RecordList
    query={useKycDocuments()}
    ItemComponent={KycQueueCard}
    emptyState={{
      icon: 'task-alt',
      title: translate('NO_DOCUMENTS'),
      text: translate('NO_WORK_TEXT'),
    }}
  />
)

export default KycQueueScreen
