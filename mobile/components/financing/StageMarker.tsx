import { StyleSheet, View } from 'react-native'

import AppText from '@/components/base/AppText'
import Icon from '@/components/base/Icon'
import { colors, iconSizes, radii } from '@/config/theme'

interface StageMarkerProps {
  index: number
  currentIndex: number
}

const StageMarker = ({ index, currentIndex }: StageMarkerProps) => {
  if (index < currentIndex) {
    return (
      <View style={[styles.circle, styles.completed]}>
        <Icon name="check" size="small" color={colors.onPrimary} />
      </View>
    )
  }
  const isCurrent = index === currentIndex
  return (
    <View style={[styles.circle, isCurrent && styles.current]}>
      <AppText variant="strong" color={isCurrent ? 'onPrimary' : 'secondaryText'}>
        {index + 1}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    minWidth: iconSizes.medium,
    minHeight: iconSizes.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.placeholderFill,
  },
  completed: { backgroundColor: colors.success },
  current: { backgroundColor: colors.primary },
})

export default StageMarker
