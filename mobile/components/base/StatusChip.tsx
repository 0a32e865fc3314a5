import { StyleSheet, View } from 'react-native'

import AppText from '@/components/base/AppText'
import { radii, spacing, tones, type Tone } from '@/config/theme'
import { toKeySuffix, translate } from '@/lang/translate'

const STATUS_TONES = {
  none: 'neutral',
  upcoming: 'neutral',
  closed: 'neutral',
  cancelled: 'neutral',
  sold: 'neutral',
  archived: 'neutral',
  reversed: 'neutral',
  withdrawn: 'neutral',
  expired: 'neutral',
  initiated: 'warning',
  pending: 'warning',
  awaiting_cash: 'warning',
  requested: 'warning',
  needs_reply: 'warning',
  due: 'warning',
  open: 'warning',
  active: 'info',
  listed: 'info',
  reserved: 'info',
  replied: 'info',
  confirmed: 'info',
  rescheduled: 'info',
  partial: 'progress',
  paid: 'success',
  success: 'success',
  approved: 'success',
  done: 'success',
  accepted: 'success',
  verified: 'success',
  completed: 'complete',
  failed: 'danger',
  rejected: 'danger',
  overdue: 'danger',
  defaulted: 'danger',
  declined: 'danger',
  suspended: 'danger',
} satisfies Record<string, Tone>

export type Status = keyof typeof STATUS_TONES

export const formatStatus = (status: Status): string => translate(`STATUS_${toKeySuffix(status)}`)

interface StatusChipProps {
  status: Status
}

const StatusChip = ({ status }: StatusChipProps) => {
  const tone = tones[STATUS_TONES[status]]
  return (
    <View style={[styles.chip, { backgroundColor: tone.fill }]}>
      <AppText variant="label" style={{ color: tone.text }}>
        {formatStatus(status)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.pill, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
})

export default StatusChip
