import { ActivityIndicator, StyleSheet } from 'react-native'

import { colors, spacing } from '@/config/theme'
import { translate } from '@/lang/translate'

const Spinner = () => (
  <ActivityIndicator
    aria-label={translate('LOADING')}
    size="large"
    color={colors.primary}
    style={styles.spinner}
  />
)

const styles = StyleSheet.create({ spinner: { padding: spacing.xl } })

export default Spinner
