import { useState } from 'react'

import ActionButton from '@/components/buttons/ActionButton'
import SearchField from '@/components/fields/SearchField'
import StatusChips from '@/components/fields/StatusChips'
import RecordList from '@/components/layout/RecordList'
import ListingCard from '@/components/marketplace/ListingCard'
import { useSearch } from '@/hooks/useSearch'
import { useListings } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'
import type { VehicleStatus } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'

const ListingsScreen = ({ navigation }: ScreenProps<'Listings'>) => {
  const [status, setStatus] = useState<VehicleStatus>()
  const search = useSearch()

  return (
    <RecordList
      query={useListings({ status, search: search.term })}
      ItemComponent={ListingCard}
      header={
        <>
          <SearchField label={translate('SEARCH_VEHICLES')} {...search.field} />
          <StatusChips
            statuses={['listed', 'reserved', 'sold']}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      emptyState={{
        icon: 'directions-car',
        title: translate('NO_VEHICLES'),
        text: translate(search.term || status ? 'CHANGE_SEARCH' : 'NO_LISTINGS_TEXT'),
      }}
      footer={
        <ActionButton
          needsNetwork
          label={translate('ADD_VEHICLE')}
          onPress={() => navigation.navigate('ListingForm')}
        />
      }
    />
  )
}

export default ListingsScreen
