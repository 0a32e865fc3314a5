import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import type { ItemProps } from '@/components/layout/RecordList'
import ListingSummary from '@/components/marketplace/ListingSummary'
import type { Listing } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'

const ListingCard = ({ item: listing }: ItemProps<Listing>) => {
  const navigation = useNavigation<Navigation>()
  return (
    <Card onPress={() => navigation.navigate('Listing', { vehicleId: listing.id })}>
      <ListingSummary listing={listing} />
    </Card>
  )
}

export default ListingCard
