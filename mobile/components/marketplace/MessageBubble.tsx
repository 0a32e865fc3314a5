import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import { colors, radii, spacing } from '@/config/theme'
import { formatDateTime } from '@/utils/dates'

interface MessageBubbleProps {
  body: string
  sentAt: string
  isOwn: boolean
}

const MessageBubble = ({ body, sentAt, isOwn }: MessageBubbleProps) => (
  <Card style={[styles.bubble, isOwn && styles.own]}>
    <AppText selectable>{body}</AppText>
    <AppText variant="label">{formatDateTime(sentAt)}</AppText>
  </Card>
)

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.tint },
})

export default MessageBubble
