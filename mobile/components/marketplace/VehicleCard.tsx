import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Divider from '@/components/base/Divider'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import StatusChip from '@/components/base/StatusChip'
import type { ItemProps } from '@/components/layout/RecordList'
import Rating from '@/components/marketplace/Rating'
import VehicleImage from '@/components/marketplace/VehicleImage'
import { colors, radii, spacing } from '@/config/theme'
import { translate } from '@/lang/translate'
import type { VehicleCard as VehicleSummary } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatUgx } from '@/utils/numbers'
import {
  formatEstimateTerms,
  formatFuel,
  formatMileage,
  formatTransmission,
  formatVehicleName,
} from '@/utils/vehicles'

const VehicleCard = ({ item: vehicle }: ItemProps<VehicleSummary>) => {
  const navigation = useNavigation<Navigation>()
  const { estimated_instalment_ugx, annual_rate_pct, min_deposit_pct, max_term_months } = vehicle
  const tags = [
    formatTransmission(vehicle.transmission),
    formatFuel(vehicle.fuel),
    formatMileage(vehicle.mileage_km),
  ]

  return (
    <Card style={styles.card} onPress={() => navigation.push('Vehicle', { vehicleId: vehicle.id })}>
      <VehicleImage url={vehicle.thumbnail_url} />
      {vehicle.status === 'reserved' && (
        <View style={styles.badge}>
          <StatusChip status="reserved" />
        </View>
      )}
      <Stack style={styles.details}>
        <AppText variant="heading">{formatVehicleName(vehicle)}</AppText>
        <Row gap="xs" canWrap>
          {tags.map((tag) => (
            <AppText key={tag} variant="label" style={styles.tag}>
              {tag}
            </AppText>
          ))}
        </Row>
        {estimated_instalment_ugx && annual_rate_pct && min_deposit_pct && max_term_months ? (
          <Stack gap="none">
            <AppText variant="title" color="primary">
              {translate('PER_MONTH', { amount: formatUgx(estimated_instalment_ugx) })}
            </AppText>
            <AppText variant="label">
              {formatEstimateTerms({ annual_rate_pct, min_deposit_pct, max_term_months })}
            </AppText>
          </Stack>
        ) : null}
        <Divider />
        <Row>
          <Stack gap="none" isFlexible>
            <AppText numberOfLines={2}>{vehicle.company_name}</AppText>
            <Rating average={vehicle.rating_avg} />
          </Stack>
          <Stack gap="none">
            <AppText variant="label" align="right">
              {translate('PRICE')}
            </AppText>
            <AppText variant="heading">{formatUgx(vehicle.price_ugx)}</AppText>
          </Stack>
        </Row>
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.none, gap: spacing.none },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  details: { padding: spacing.md },
  tag: {
    paddingHorizontal: spacing.xs,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
})

export default VehicleCard
