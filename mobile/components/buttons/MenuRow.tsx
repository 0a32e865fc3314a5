import AppText from '@/components/base/AppText'
import Icon, { type IconName } from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import Touchable from '@/components/base/Touchable'

interface MenuRowProps {
  icon: IconName
  label: string
  detail?: string
  count?: number
  onPress: () => void
}

const MenuRow = ({ icon, label, detail, count, onPress }: MenuRowProps) => (
  <Touchable aria-label={[label, detail, count].join(' ').trim()} onPress={onPress}>
    <Row>
      <Icon name={icon} />
      <Stack gap="none" isFlexible>
        <AppText>{label}</AppText>
        {detail ? <AppText variant="label">{detail}</AppText> : null}
      </Stack>
      {count !== undefined && (
        <AppText variant="heading" color={count ? 'primary' : 'secondaryText'}>
          {count}
        </AppText>
      )}
      <Icon name="chevron-right" />
    </Row>
  </Touchable>
)

export default MenuRow
