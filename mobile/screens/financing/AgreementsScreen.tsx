import AgreementCard from '@/components/financing/AgreementCard'
import RecordList from '@/components/layout/RecordList'
import BrowseButton from '@/components/marketplace/BrowseButton'
import { useOwnAgreements } from '@/hooks/agreements'
import { translate } from '@/lang/translate'

const AgreementsScreen = () => (
  <RecordList
    query={useOwnAgreements()}
    ItemComponent={AgreementCard}
    emptyState={{
      icon: 'description',
      title: translate('NO_FINANCING'),
      text: translate('NO_FINANCING_TEXT'),
      children: <BrowseButton />,
    }}
  />
)

export default AgreementsScreen
