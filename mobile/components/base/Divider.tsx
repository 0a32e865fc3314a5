import { StyleSheet, View } from 'react-native'

import { colors } from '@/config/theme'

const Divider = () => <View style={styles.line} />

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
})

export default Divider
