import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import type { ItemProps } from '@/components/layout/RecordList'
import Rating from '@/components/marketplace/Rating'
import type { Review } from '@/types/api.generated'
import { formatName } from '@/utils/contacts'
import { formatDate } from '@/utils/dates'

const ReviewCard = ({ item: review }: ItemProps<Review>) => (
  <Card>
    <Row isJustified>
      <AppText variant="strong">{formatName(review.author_name)}</AppText>
      <Rating average={String(review.stars)} />
    </Row>
    {review.comment !== '' && <AppText>{review.comment}</AppText>}
    <AppText variant="label">{formatDate(review.created_at)}</AppText>
  </Card>
)

export default ReviewCard
