import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import Row from '@/components/base/Row'
import IconButton from '@/components/buttons/IconButton'
import { colors, radii } from '@/config/theme'
import { translate } from '@/lang/translate'

const MAX_SCALE = 6
const ZOOM_STEP = 1.5

interface DocumentViewerProps {
  url: string
  label: string
}

const DocumentViewer = ({ url, label }: DocumentViewerProps) => {
  const [rotationDegrees, setRotationDegrees] = useState(0)
  const scale = useSharedValue(1)
  const offset = useSharedValue({ x: 0, y: 0 })
  // The offset is weighted by the zoom, so the unzoomed image is always centred.
  const animatedStyle = useAnimatedStyle(() => {
    const weight = Math.min(scale.get() - 1, 1)
    const { x, y } = offset.get()
    return {
      transform: [{ translateX: x * weight }, { translateY: y * weight }, { scale: scale.get() }],
    }
  })

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  )
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = offset.get()
    offset.set(scale.get() > 1 ? { x: x + changeX, y: y + changeY } : { x: 0, y: 0 })
  })
  const zoomBy = (factor: number) =>
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)))

  return (
    <View>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.image, animatedStyle]}>
            <Image
              source={url}
              alt={label}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              draggable={false}
              style={[styles.image, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="lg" style={styles.controls}>
        <IconButton
          icon="zoom-out"
          label={translate('ZOOM_OUT')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton icon="zoom-in" label={translate('ZOOM_IN')} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton
          icon="rotate-right"
          label={translate('ROTATE')}
          onPress={() => setRotationDegrees(rotationDegrees + 90)}
        />
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  image: { flex: 1 },
  controls: { justifyContent: 'center' },
})

export default DocumentViewer
