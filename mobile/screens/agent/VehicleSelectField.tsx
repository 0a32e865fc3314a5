import type { FieldValues } from 'react-hook-form'

import SelectField from '@/components/fields/SelectField'
import type { FieldProps } from '@/forms/useApiForm'
import { useSearch } from '@/hooks/useSearch'
import { useListings } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'
import { formatUgx } from '@/utils/numbers'
import { formatMileage, formatVehicleName } from '@/utils/vehicles'

/** Picks one of the company's vehicles that has no agreement. */
const VehicleSelectField = <Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
) => {
  const search = useSearch()
  const query = useListings({ status: 'listed', search: search.term })
  const options = query.data?.map((vehicle) => ({
    value: vehicle.id,
    label: formatVehicleName(vehicle),
    description: `${formatUgx(vehicle.price_ugx)} · ${formatMileage(vehicle.mileage_km)}`,
  }))
  return (
    <SelectField
      query={query}
      options={options}
      search={search.field}
      emptyText={translate('NO_LISTED_VEHICLES_TEXT')}
      {...props}
    />
  )
}

export default VehicleSelectField
