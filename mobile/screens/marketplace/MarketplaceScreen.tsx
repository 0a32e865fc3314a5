import { useState } from 'react'

import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import IconButton from '@/components/buttons/IconButton'
import SearchField from '@/components/fields/SearchField'
import RecordList from '@/components/layout/RecordList'
import ActiveFilterChips from '@/components/marketplace/ActiveFilterChips'
import VehicleCard from '@/components/marketplace/VehicleCard'
import VehicleFilterSheet from '@/components/marketplace/VehicleFilterSheet'
import type { VehicleFilters } from '@/forms/marketplaceSchemas'
import { useAllCompanies } from '@/hooks/companies'
import { useSearch } from '@/hooks/useSearch'
import { useVehicles } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'

const MarketplaceScreen = () => {
  const [filters, setFilters] = useState<VehicleFilters>({})
  const [isFiltering, setIsFiltering] = useState(false)
  const search = useSearch()
  const vehicles = useVehicles({ ...filters, search: search.term })
  const companies = useAllCompanies(isFiltering || filters.company !== undefined).data ?? []

  const clearAll = () => {
    setFilters({})
    search.field.onChangeText('')
  }

  return (
    <>
      <RecordList
        query={vehicles}
        ItemComponent={VehicleCard}
        header={
          <>
            <Row>
              <Stack isFlexible>
                <SearchField label={translate('SEARCH_VEHICLES')} {...search.field} />
              </Stack>
              <IconButton
                isFilled
                color="onPrimary"
                icon="tune"
                label={translate('FILTER_AND_SORT')}
                onPress={() => setIsFiltering(true)}
              />
            </Row>
            <ActiveFilterChips filters={filters} companies={companies} onChange={setFilters} />
          </>
        }
        emptyState={{
          icon: 'search-off',
          title: translate('NO_VEHICLES_MATCH'),
          text: translate('CHANGE_SEARCH'),
          children: (
            <ActionButton variant="link" label={translate('CLEAR_FILTERS')} onPress={clearAll} />
          ),
        }}
      />
      {isFiltering && (
        <VehicleFilterSheet
          filters={filters}
          companies={companies}
          onApply={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  )
}

export default MarketplaceScreen
