import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import StatusChip, { type Status } from '@/components/base/StatusChip'

interface RecordHeaderProps {
  title: string
  subtitle?: string | null
  status: Status
}

const RecordHeader = ({ title, subtitle, status }: RecordHeaderProps) => (
  <Stack gap="xs">
    <Row isJustified canWrap>
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      <StatusChip status={status} />
    </Row>
    {subtitle ? <AppText variant="label">{subtitle}</AppText> : null}
  </Stack>
)

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: '50%' } })

export default RecordHeader
