import { useState } from 'react'

import Row from '@/components/base/Row'
import ActionButton from '@/components/buttons/ActionButton'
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
            <SearchField label={translate('SEARCH_VEHICLES')} {...search.field} />
            <Row gap="xs" canWrap>
              <ActionButton
                variant="secondary"
                icon="tune"
                label={translate('FILTER_AND_SORT')}
                onPress={() => setIsFiltering(true)}
              />
              <ActiveFilterChips filters={filters} companies={companies} onChange={setFilters} />
            </Row>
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
