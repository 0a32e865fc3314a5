import KycGateButton from '@/components/account/KycGateButton'
import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Divider from '@/components/base/Divider'
import FactRow from '@/components/base/FactRow'
import Icon from '@/components/base/Icon'
import KeyAmount from '@/components/base/KeyAmount'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import { formatStatus } from '@/components/base/StatusChip'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import PhotoPager from '@/components/marketplace/PhotoPager'
import Rating from '@/components/marketplace/Rating'
import VerifiedBadge from '@/components/marketplace/VerifiedBadge'
import { useVehicle } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'
import CostCalculator from '@/screens/marketplace/CostCalculator'
import type { ScreenProps } from '@/types/navigation'
import {
  formatFuel,
  formatMileage,
  formatTransmission,
  formatVehicleName,
  formatVehicleType,
} from '@/utils/vehicles'

const VehicleScreen = ({ navigation, route }: ScreenProps<'Vehicle'>) => {
  const { vehicleId } = route.params
  const query = useVehicle(vehicleId)
  const vehicle = query.data

  if (!vehicle) {
    return <QueryFallback query={query} />
  }
  const { company, dealer } = vehicle
  const subject = formatVehicleName(vehicle)
  const isAvailable = vehicle.status === 'listed'

  return (
    <ScreenContainer
      query={query}
      footer={
        isAvailable && (
          <KycGateButton
            label={translate('REQUEST_CONSULTATION')}
            onPress={() =>
              navigation.navigate('ConsultationForm', { companyId: company.id, vehicleId, subject })
            }
          />
        )
      }
    >
      <PhotoPager photos={vehicle.photos} />
      {!isAvailable && (
        <Banner
          tone="info"
          title={formatStatus(vehicle.status)}
          text={translate('VEHICLE_RESERVED_TEXT')}
        />
      )}
      <Card>
        <AppText variant="title" role="heading">
          {subject}
        </AppText>
        <KeyAmount label={translate('PRICE')} amountUgx={vehicle.price_ugx} />
        <Divider />
        <FactRow label={translate('VEHICLE_TYPE')} value={formatVehicleType(vehicle.type)} />
        <FactRow label={translate('DISTANCE_DRIVEN')} value={formatMileage(vehicle.mileage_km)} />
        <FactRow
          label={translate('TRANSMISSION')}
          value={formatTransmission(vehicle.transmission)}
        />
        <FactRow label={translate('FUEL')} value={formatFuel(vehicle.fuel)} />
      </Card>
      {vehicle.financing_terms && (
        <CostCalculator vehicle={vehicle} terms={vehicle.financing_terms} />
      )}
      <Card>
        <Stack gap="none">
          <AppText variant="label">{translate('DEALER')}</AppText>
          <AppText variant="heading">{dealer.name}</AppText>
          {dealer.verified && <VerifiedBadge label={translate('VERIFIED_DEALER')} />}
        </Stack>
        {isAvailable && (
          <KycGateButton
            variant="secondary"
            label={translate('SCHEDULE_INSPECTION')}
            onPress={() => navigation.navigate('InspectionForm', { vehicleId, subject })}
          />
        )}
      </Card>
      <Card onPress={() => navigation.push('CompanyProfile', { companyId: company.id })}>
        <Row>
          <Stack gap="none" isFlexible>
            <AppText variant="label">{translate('FINANCED_BY')}</AppText>
            <AppText variant="heading">{company.name}</AppText>
            <Rating average={company.rating_avg} count={company.rating_count} />
          </Stack>
          <Icon name="chevron-right" />
        </Row>
      </Card>
    </ScreenContainer>
  )
}

export default VehicleScreen
