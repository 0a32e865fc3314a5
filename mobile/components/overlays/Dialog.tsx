import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import ButtonRow from '@/components/buttons/ButtonRow'
import Overlay from '@/components/overlays/Overlay'
import { colors, radii, sizes, spacing } from '@/config/theme'
import { translate } from '@/lang/translate'

interface DialogProps {
  title: string
  confirmLabel: string
  onConfirm: () => unknown
  onClose: () => void
  children: ReactNode
}

const Dialog = ({ title, confirmLabel, onConfirm, onClose, children }: DialogProps) => (
  <Overlay position="center" onClose={onClose}>
    <Stack gap="md" style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack gap="md">
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          {children}
        </Stack>
      </ScrollView>
      <ButtonRow>
        <ActionButton variant="link" label={translate('GO_BACK')} onPress={onClose} />
        <ActionButton label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Stack>
  </Overlay>
)

const styles = StyleSheet.create({
  dialog: {
    width: '92%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '86%',
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    padding: spacing.lg,
  },
})

export default Dialog
