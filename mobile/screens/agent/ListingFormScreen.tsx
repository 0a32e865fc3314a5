import Banner from '@/components/feedback/Banner'
import AmountField from '@/components/fields/AmountField'
import ChoiceField from '@/components/fields/ChoiceField'
import Form from '@/components/fields/Form'
import SelectField from '@/components/fields/SelectField'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { listingSchema } from '@/forms/staffSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useAllDealers } from '@/hooks/companies'
import { useSaveVehicle } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'
import type { Fuel, Transmission } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'
import { toFieldText } from '@/utils/numbers'
import { buildOptions, toNamedOption } from '@/utils/options'
import { VEHICLE_TYPES, formatFuel, formatTransmission, formatVehicleType } from '@/utils/vehicles'

const TRANSMISSIONS: Transmission[] = ['automatic', 'manual']
const FUELS: Fuel[] = ['petrol', 'diesel', 'hybrid', 'electric']

const ListingFormScreen = ({ navigation, route }: ScreenProps<'ListingForm'>) => {
  const vehicle = route.params?.vehicle
  const dealers = useAllDealers()
  const saveVehicle = useSaveVehicle(vehicle?.id)
  const form = useApiForm({
    schema: listingSchema,
    defaultValues: {
      dealer_id: vehicle ? toNamedOption(vehicle.dealer) : null,
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      year: String(vehicle?.year ?? ''),
      price_ugx: toFieldText(vehicle?.price_ugx),
      mileage_km: String(vehicle?.mileage_km ?? ''),
      type: vehicle?.type ?? 'sedan',
      transmission: vehicle?.transmission ?? 'automatic',
      fuel: vehicle?.fuel ?? 'petrol',
    },
    onSubmit: async (values) =>
      navigation.popTo('Listing', { vehicleId: (await saveVehicle(values)).id }),
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SAVE')}>
        {dealers.data?.length === 0 && (
          <Banner
            tone="warning"
            title={translate('ADD_DEALER')}
            text={translate('NO_DEALERS_TEXT')}
            onPress={() => navigation.navigate('DealerForm')}
          />
        )}
        <SelectField
          form={form}
          name="dealer_id"
          label={translate('DEALER')}
          query={dealers}
          options={dealers.data?.map(toNamedOption)}
          emptyText={translate('NO_DEALERS_TEXT')}
        />
        <TextField form={form} name="make" label={translate('MAKE')} autoCapitalize="words" />
        <TextField form={form} name="model" label={translate('MODEL')} autoCapitalize="words" />
        <TextField form={form} name="year" label={translate('YEAR')} inputMode="numeric" />
        <AmountField form={form} name="price_ugx" label={translate('PRICE')} />
        <TextField
          form={form}
          name="mileage_km"
          label={translate('DISTANCE_DRIVEN_KM')}
          inputMode="numeric"
        />
        <ChoiceField
          form={form}
          name="type"
          label={translate('VEHICLE_TYPE')}
          options={buildOptions(VEHICLE_TYPES, formatVehicleType)}
        />
        <ChoiceField
          form={form}
          name="transmission"
          label={translate('TRANSMISSION')}
          options={buildOptions(TRANSMISSIONS, formatTransmission)}
        />
        <ChoiceField
          form={form}
          name="fuel"
          label={translate('FUEL')}
          options={buildOptions(FUELS, formatFuel)}
        />
      </Form>
    </ScreenContainer>
  )
}

export default ListingFormScreen
