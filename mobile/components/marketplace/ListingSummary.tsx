import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import RecordHeader from '@/components/base/RecordHeader'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import Banner from '@/components/feedback/Banner'
import VehicleImage from '@/components/marketplace/VehicleImage'
import { radii, sizes } from '@/config/theme'
import { toKeySuffix, translate } from '@/lang/translate'
import type { Listing } from '@/types/api.generated'
import { formatUgx } from '@/utils/numbers'
import { formatMileage, formatVehicleName } from '@/utils/vehicles'

interface ListingSummaryProps {
  listing: Listing
}

const ListingSummary = ({ listing }: ListingSummaryProps) => (
  <>
    <RecordHeader title={formatVehicleName(listing)} status={listing.status} />
    <Row>
      <VehicleImage url={listing.thumbnail_url} style={styles.thumbnail} />
      <Stack gap="none" isFlexible>
        <AppText variant="heading">{formatUgx(listing.price_ugx)}</AppText>
        <AppText variant="label">{formatMileage(listing.mileage_km)}</AppText>
        <AppText variant="label">{listing.dealer.name}</AppText>
      </Stack>
    </Row>
    {listing.hidden_reason && (
      <Banner tone="warning" text={translate(`HIDDEN_${toKeySuffix(listing.hidden_reason)}`)} />
    )}
  </>
)

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, borderRadius: radii.card },
})

export default ListingSummary
