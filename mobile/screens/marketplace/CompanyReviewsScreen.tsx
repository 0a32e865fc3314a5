import RecordList from '@/components/layout/RecordList'
import ReviewCard from '@/components/marketplace/ReviewCard'
import { useReviews } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const CompanyReviewsScreen = ({ route }: ScreenProps<'CompanyReviews'>) => (
  <RecordList
    query={useReviews(route.params.companyId)}
    ItemComponent={ReviewCard}
    emptyState={{
      icon: 'star-border',
      title: translate('NO_REVIEWS'),
      text: translate('REVIEW_UNAVAILABLE'),
    }}
  />
)

export default CompanyReviewsScreen
