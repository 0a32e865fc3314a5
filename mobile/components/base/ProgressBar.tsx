import { StyleSheet, View } from 'react-native'

import { colors, radii, sizes, type Color } from '@/config/theme'

interface ProgressBarProps {
  label: string
  value: number
  total: number
  color?: Color
  trackColor?: Color
}

const ProgressBar = ({
  label,
  value,
  total,
  color = 'accent',
  trackColor = 'tint',
}: ProgressBarProps) => {
  const percentage = total > 0 ? Math.min(Math.round((100 * value) / total), 100) : 0
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={{ width: `${percentage}%`, backgroundColor: colors[color] }} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: sizes.progressBar,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
})

export default ProgressBar
