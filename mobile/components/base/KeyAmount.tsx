import AppText from '@/components/base/AppText'
import Stack from '@/components/base/Stack'
import { formatUgx } from '@/utils/numbers'

interface KeyAmountProps {
  label: string
  amountUgx: number
}

/** The amount that matters on a screen, in its largest text. */
const KeyAmount = ({ label, amountUgx }: KeyAmountProps) => (
  <Stack gap="none" accessible aria-label={`${label}: ${formatUgx(amountUgx)}`}>
    <AppText variant="label">{label}</AppText>
    <AppText variant="amount">{formatUgx(amountUgx)}</AppText>
  </Stack>
)

export default KeyAmount
