import Row from '@/components/base/Row'
import Chip from '@/components/fields/Chip'
import type { VehicleFilters } from '@/forms/marketplaceSchemas'
import { toKeySuffix, translate, type TextKey } from '@/lang/translate'
import type { Company } from '@/types/api.generated'
import { formatUgx } from '@/utils/numbers'
import { formatVehicleType } from '@/utils/vehicles'

interface ActiveFilterChipsProps {
  filters: VehicleFilters
  companies: Company[]
  onChange: (filters: VehicleFilters) => void
}

const formatLimit = (key: TextKey, amountUgx?: number): string | undefined =>
  amountUgx === undefined ? undefined : translate(key, { amount: formatUgx(amountUgx) })

const ActiveFilterChips = ({ filters, companies, onChange }: ActiveFilterChipsProps) => {
  const companyName = companies.find(({ id }) => id === filters.company)?.name
  const labels: Record<keyof VehicleFilters, string | undefined> = {
    sort: filters.sort && translate(`SORT_${toKeySuffix(filters.sort)}`),
    type: filters.type && formatVehicleType(filters.type),
    company: filters.company && (companyName ?? translate('COMPANY')),
    min: formatLimit('FROM_AMOUNT', filters.min),
    max: formatLimit('UP_TO_AMOUNT', filters.max),
    max_instalment_ugx: formatLimit('UP_TO_PER_MONTH', filters.max_instalment_ugx),
  }
  const chips = Object.entries(labels).flatMap(([name, label]) =>
    label === undefined ? (
      []
    ) : (
      <Chip
        key={name}
        state="removable"
        label={label}
        onPress={() => onChange({ ...filters, [name]: undefined })}
      />
    ),
  )
  return (
    chips.length > 0 && (
      <Row gap="xs" canWrap>
        {chips}
      </Row>
    )
  )
}

export default ActiveFilterChips
