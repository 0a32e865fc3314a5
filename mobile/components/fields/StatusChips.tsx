import { formatStatus, type Status } from '@/components/base/StatusChip'
import ChipGroup from '@/components/fields/ChipGroup'
import { translate } from '@/lang/translate'
import { buildOptions } from '@/utils/options'

interface StatusChipsProps<Value extends Status> {
  statuses: Value[]
  /** Undefined selects all statuses. */
  value: Value | undefined
  onChange: (value: NoInfer<Value> | undefined) => void
}

const StatusChips = <Value extends Status>({
  statuses,
  value,
  onChange,
}: StatusChipsProps<Value>) => (
  <ChipGroup<Value | undefined>
    isSingleLine
    options={[
      { value: undefined, label: translate('ALL') },
      ...buildOptions(statuses, formatStatus),
    ]}
    value={value}
    onChange={onChange}
  />
)

export default StatusChips
