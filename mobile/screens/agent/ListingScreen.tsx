import Card from '@/components/base/Card'
import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import ListingSummary from '@/components/marketplace/ListingSummary'
import { useDeleteVehicle, useVehicle } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'
import ListingPhotos from '@/screens/agent/ListingPhotos'
import type { ScreenProps } from '@/types/navigation'

const ListingScreen = ({ navigation, route }: ScreenProps<'Listing'>) => {
  const { vehicleId } = route.params
  const query = useVehicle(vehicleId)
  const deleteVehicle = useDeleteVehicle(vehicleId)
  const vehicle = query.data

  if (!vehicle) {
    return <QueryFallback query={query} />
  }
  const handleDelete = async () => {
    await deleteVehicle()
    navigation.goBack()
  }

  return (
    <ScreenContainer query={query}>
      <Card>
        <ListingSummary listing={vehicle} />
      </Card>
      <ListingPhotos vehicle={vehicle} />
      {vehicle.status === 'listed' && (
        <>
          <ActionButton
            needsNetwork
            label={translate('EDIT_DETAILS')}
            onPress={() => navigation.navigate('ListingForm', { vehicle })}
          />
          <ConfirmButton
            label={translate('DELETE_VEHICLE')}
            message={translate('DELETE_VEHICLE_TEXT')}
            onConfirm={handleDelete}
          />
        </>
      )}
    </ScreenContainer>
  )
}

export default ListingScreen
