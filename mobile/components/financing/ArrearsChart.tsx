import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import ProgressBar from '@/components/base/ProgressBar'
import Stack from '@/components/base/Stack'
import { translate } from '@/lang/translate'
import type { ArrearsBucket } from '@/types/api.generated'
import { formatUgx } from '@/utils/numbers'

interface ArrearsChartProps {
  buckets: ArrearsBucket[]
  onPress: () => void
}

const formatAgeRange = ({ min_days, max_days }: ArrearsBucket): string =>
  max_days === null
    ? translate('OVER_DAYS', { days: min_days - 1 })
    : translate('DAY_RANGE', { min: min_days, max: max_days })

const ArrearsChart = ({ buckets, onPress }: ArrearsChartProps) => {
  const largestUgx = Math.max(...buckets.map((bucket) => bucket.arrears_ugx))
  return (
    <Card title={translate('ARREARS_BY_AGE')} onPress={onPress}>
      {buckets.map((bucket) => (
        <Stack key={bucket.min_days} gap="xs">
          <FactRow label={formatAgeRange(bucket)} value={formatUgx(bucket.arrears_ugx)} />
          <ProgressBar
            label={formatAgeRange(bucket)}
            value={bucket.arrears_ugx}
            total={largestUgx}
          />
        </Stack>
      ))}
    </Card>
  )
}

export default ArrearsChart
