import AppText from '@/components/base/AppText'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import { colors } from '@/config/theme'

interface VerifiedBadgeProps {
  label: string
}

const VerifiedBadge = ({ label }: VerifiedBadgeProps) => (
  <Row gap="xs">
    <Icon name="verified" size="small" color={colors.success} />
    <AppText variant="label" color="success">
      {label}
    </AppText>
  </Row>
)

export default VerifiedBadge
