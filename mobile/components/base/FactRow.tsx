import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Row from '@/components/base/Row'
import type { Color } from '@/config/theme'

interface FactRowProps {
  label: string
  /** The row is left out when this is empty. */
  value: string | null | undefined
  color?: Color
}

const FactRow = ({ label, value, color }: FactRowProps) =>
  value ? (
    <Row accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" align="right" color={color} style={styles.value}>
        {value}
      </AppText>
    </Row>
  ) : null

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
})

export default FactRow
