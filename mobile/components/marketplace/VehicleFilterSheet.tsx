import { ScrollView } from 'react-native'

import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import AmountField from '@/components/fields/AmountField'
import ChoiceField from '@/components/fields/ChoiceField'
import Sheet from '@/components/overlays/Sheet'
import {
  vehicleFilterSchema,
  type VehicleFilters,
  type VehicleSort,
} from '@/forms/marketplaceSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { toKeySuffix, translate } from '@/lang/translate'
import type { Company } from '@/types/api.generated'
import { toFieldText } from '@/utils/numbers'
import { buildOptions, toNamedOption } from '@/utils/options'
import { VEHICLE_TYPES, formatVehicleType } from '@/utils/vehicles'

const SORT_ORDERS: VehicleSort[] = ['newest', 'price_asc', 'price_desc']

interface VehicleFilterSheetProps {
  filters: VehicleFilters
  companies: Company[]
  onApply: (filters: VehicleFilters) => void
  onClose: () => void
}

const VehicleFilterSheet = ({ filters, companies, onApply, onClose }: VehicleFilterSheetProps) => {
  const form = useApiForm({
    schema: vehicleFilterSchema,
    defaultValues: {
      sort: filters.sort ?? 'newest',
      type: filters.type ?? '',
      company: filters.company ?? '',
      min: toFieldText(filters.min),
      max: toFieldText(filters.max),
      max_instalment_ugx: toFieldText(filters.max_instalment_ugx),
    },
    onSubmit: (values) => {
      onApply(values)
      onClose()
    },
  })
  const allOption = { value: '', label: translate('ALL') }

  return (
    <Sheet title={translate('FILTER_AND_SORT')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack gap="md">
          <AmountField form={form} name="max_instalment_ugx" label={translate('MAX_MONTHLY')} />
          <ChoiceField
            form={form}
            name="type"
            label={translate('VEHICLE_TYPE')}
            options={[allOption, ...buildOptions(VEHICLE_TYPES, formatVehicleType)]}
          />
          <AmountField form={form} name="min" label={translate('MIN_PRICE')} />
          <AmountField form={form} name="max" label={translate('MAX_PRICE')} />
          <ChoiceField
            form={form}
            name="sort"
            label={translate('SORT_BY')}
            options={buildOptions(SORT_ORDERS, (sort) => translate(`SORT_${toKeySuffix(sort)}`))}
          />
          <ChoiceField
            form={form}
            name="company"
            label={translate('COMPANY')}
            options={[allOption, ...companies.map(toNamedOption)]}
          />
        </Stack>
      </ScrollView>
      <ActionButton label={translate('SHOW_VEHICLES')} onPress={form.submit} />
    </Sheet>
  )
}

export default VehicleFilterSheet
