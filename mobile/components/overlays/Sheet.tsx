import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import AppText from '@/components/base/AppText'
import Row from '@/components/base/Row'
import IconButton from '@/components/buttons/IconButton'
import Overlay from '@/components/overlays/Overlay'
import { colors, radii, sizes, spacing } from '@/config/theme'
import { translate } from '@/lang/translate'

const DISMISS_DISTANCE = 80

interface SheetProps {
  title: string
  onClose: () => void
  children: ReactNode
}

const Sheet = ({ title, onClose, children }: SheetProps) => {
  const { bottom } = useSafeAreaInsets()
  const offset = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose)
      } else {
        offset.set(withTiming(0))
      }
    })

  return (
    <Overlay position="flex-end" onClose={onClose}>
      <Animated.View style={[styles.sheet, { paddingBottom: bottom + spacing.sm }, animatedStyle]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <Row isJustified>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              <IconButton icon="close" label={translate('CLOSE')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: '86%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
})

export default Sheet
