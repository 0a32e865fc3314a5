import { useState } from 'react'

import ActionButton from '@/components/buttons/ActionButton'
import ChipGroup from '@/components/fields/ChipGroup'
import SearchField from '@/components/fields/SearchField'
import AgreementCard from '@/components/financing/AgreementCard'
import RecordList from '@/components/layout/RecordList'
import { useLoanBook } from '@/hooks/agreements'
import { useSearch } from '@/hooks/useSearch'
import { toKeySuffix, translate } from '@/lang/translate'
import type { LoanBookFilter, ScreenProps } from '@/types/navigation'
import { buildOptions } from '@/utils/options'

const FILTERS: LoanBookFilter[] = ['all', 'in_arrears', 'due_this_week']

const LoanBookScreen = ({ navigation, route }: ScreenProps<'LoanBook'>) => {
  const [filter, setFilter] = useState(route.params?.filter ?? 'all')
  const search = useSearch()

  return (
    <RecordList
      query={useLoanBook({ search: search.term, ...(filter !== 'all' && { [filter]: true }) })}
      ItemComponent={AgreementCard}
      header={
        <>
          <SearchField label={translate('SEARCH_BUYERS')} {...search.field} />
          <ChipGroup
            isSingleLine
            options={buildOptions(FILTERS, (value) => translate(toKeySuffix(value)))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      emptyState={{
        icon: 'menu-book',
        title: translate('NO_AGREEMENTS'),
        text: translate(search.term || filter !== 'all' ? 'CHANGE_SEARCH' : 'NO_AGREEMENTS_TEXT'),
      }}
      footer={
        <ActionButton
          needsNetwork
          label={translate('CREATE_AGREEMENT')}
          onPress={() => navigation.navigate('AgreementForm')}
        />
      }
    />
  )
}

export default LoanBookScreen
