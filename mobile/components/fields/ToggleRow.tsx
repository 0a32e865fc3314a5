import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import AppText from '@/components/base/AppText'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import Touchable from '@/components/base/Touchable'
import { colors } from '@/config/theme'
import { useIsOnline } from '@/context/appState'
import { showErrorToast } from '@/utils/toasts'

interface ToggleRowProps {
  label: string
  detail?: string
  value: boolean
  onSave: (value: boolean) => Promise<unknown>
}

/** The whole row is the control, because a switch alone is too small a target. */
const ToggleRow = ({ label, detail, value, onSave }: ToggleRowProps) => (
  <Touchable
    role="switch"
    aria-checked={value}
    disabled={!useIsOnline()}
    onPress={() => void onSave(!value).catch(showErrorToast)}
  >
    <Row>
      <Stack gap="none" isFlexible>
        <AppText>{label}</AppText>
        {detail !== undefined && <AppText variant="label">{detail}</AppText>}
      </Stack>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} color={colors.primary} />
      </View>
    </Row>
  </Touchable>
)

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } })

export default ToggleRow
