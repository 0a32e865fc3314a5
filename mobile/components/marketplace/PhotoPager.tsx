import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import AppText from '@/components/base/AppText'
import Row from '@/components/base/Row'
import IconButton from '@/components/buttons/IconButton'
import VehicleImage from '@/components/marketplace/VehicleImage'
import { colors, radii, spacing } from '@/config/theme'
import { translate } from '@/lang/translate'
import type { VehiclePhoto } from '@/types/api.generated'

const SWIPE_DISTANCE = 40

interface PhotoPagerProps {
  photos: VehiclePhoto[]
}

/** A photo is downloaded only when the buyer reaches it, because data is costly. */
const PhotoPager = ({ photos }: PhotoPagerProps) => {
  const [width, setWidth] = useState(0)
  const [index, setIndex] = useState(0)
  const [furthestIndex, setFurthestIndex] = useState(0)
  const position = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }))

  const showPhoto = (requestedIndex: number) => {
    const nextIndex = clamp(requestedIndex, 0, photos.length - 1)
    position.set(withTiming(nextIndex))
    setIndex(nextIndex)
    setFurthestIndex(Math.max(furthestIndex, nextIndex))
  }
  const swipe = Gesture.Pan()
    .activeOffsetX([-spacing.sm, spacing.sm])
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX }) => {
      const step = Math.abs(translationX) > SWIPE_DISTANCE ? -Math.sign(translationX) : 0
      scheduleOnRN(showPhoto, index + step)
    })

  if (photos.length < 2) {
    return (
      <VehicleImage
        url={photos[0]?.url ?? null}
        placeholderUrl={photos[0]?.thumbnail_url}
        style={styles.viewport}
      />
    )
  }
  return (
    <View
      style={[styles.viewport, styles.frame]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.strip, animatedStyle]}>
          {photos.map((photo, photoIndex) => (
            <VehicleImage
              key={photo.id}
              url={photoIndex <= furthestIndex ? photo.url : null}
              placeholderUrl={photoIndex === 0 ? photo.thumbnail_url : undefined}
              style={styles.photo}
            />
          ))}
        </Animated.View>
      </GestureDetector>
      <Row isJustified style={styles.controls}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={translate('PREVIOUS_PHOTO')}
          onPress={() => showPhoto(index - 1)}
        />
        <AppText variant="label">{`${index + 1} / ${photos.length}`}</AppText>
        <IconButton
          icon="chevron-right"
          color="primary"
          label={translate('NEXT_PHOTO')}
          onPress={() => showPhoto(index + 1)}
        />
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', borderRadius: radii.card },
  strip: { flexDirection: 'row' },
  photo: { width: '100%' },
  frame: { borderColor: colors.border, borderWidth: 1 },
  controls: { backgroundColor: colors.surface },
})

export default PhotoPager
