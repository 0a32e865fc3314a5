import type { ReactNode } from 'react'
import { Modal, Pressable, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { colors } from '@/config/theme'

interface OverlayProps {
  position: 'center' | 'flex-end'
  onClose: () => void
  children: ReactNode
}

/** A modal that stays above the keyboard, and closes on Android's back button or a tap outside. */
const Overlay = ({ position, onClose, children }: OverlayProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={onClose}
  >
    {/* On Android a modal is outside the app's gesture root. */}
    <GestureHandlerRootView>
      <Pressable
        aria-hidden
        focusable={false}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onPress={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: position }]}
      >
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  </Modal>
)

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
})

export default Overlay
