import { useNavigation } from '@react-navigation/native'

import ActionButton, { type ActionButtonProps } from '@/components/buttons/ActionButton'
import { translate } from '@/lang/translate'
import type { Navigation } from '@/types/navigation'

type BrowseButtonProps = Pick<ActionButtonProps, 'variant'>

const BrowseButton = ({ variant }: BrowseButtonProps) => {
  const navigation = useNavigation<Navigation>()
  return (
    <ActionButton
      variant={variant}
      label={translate('BROWSE_VEHICLES')}
      onPress={() => navigation.navigate('Marketplace', undefined, { pop: true })}
    />
  )
}

export default BrowseButton
