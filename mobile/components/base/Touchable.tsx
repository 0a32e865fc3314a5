import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import { opacities, sizes } from '@/config/theme'

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a thumb-sized target and feedback when pressed. */
const Touchable = ({ style, disabled, ...pressableProps }: TouchableProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
)

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
})

export default Touchable
