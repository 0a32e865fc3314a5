import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import { spacing } from '@/config/theme'

interface SectionTitleProps {
  text: string
}

const SectionTitle = ({ text }: SectionTitleProps) => (
  <AppText variant="heading" role="heading" style={styles.title}>
    {text}
  </AppText>
)

const styles = StyleSheet.create({ title: { marginTop: spacing.sm } })

export default SectionTitle
