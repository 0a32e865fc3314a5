import AppText from '@/components/base/AppText'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import { colors } from '@/config/theme'
import { translate } from '@/lang/translate'

interface RatingProps {
  average: string | null
  count?: number
}

const Rating = ({ average, count }: RatingProps) =>
  average === null ? (
    <AppText variant="label">{translate('NO_REVIEWS')}</AppText>
  ) : (
    <Row gap="xs" accessible aria-label={translate('STARS_OUT_OF_FIVE', { stars: average })}>
      <AppText variant="strong">{average}</AppText>
      <Icon name="star" size="small" color={colors.star} />
      {count !== undefined && <AppText variant="label">({count})</AppText>}
    </Row>
  )

export default Rating
