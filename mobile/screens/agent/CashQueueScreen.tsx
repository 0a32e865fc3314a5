import ActionButton from '@/components/buttons/ActionButton'
import SearchField from '@/components/fields/SearchField'
import PaymentCard from '@/components/financing/PaymentCard'
import RecordList from '@/components/layout/RecordList'
import { usePayments } from '@/hooks/payments'
import { useSearch } from '@/hooks/useSearch'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const CashQueueScreen = ({ navigation }: ScreenProps<'CashQueue'>) => {
  const search = useSearch()
  return (
    <RecordList
      query={usePayments({ status: 'awaiting_cash', search: search.term })}
      ItemComponent={PaymentCard}
      header={<SearchField label={translate('SEARCH_BUYERS')} {...search.field} />}
      emptyState={{
        icon: 'payments',
        title: translate('NO_CASH_REQUESTS'),
        text: translate(search.term ? 'CHANGE_SEARCH' : 'NO_WORK_TEXT'),
      }}
      footer={
        <ActionButton
          variant="secondary"
          label={translate('CASH_WITHOUT_REQUEST')}
          onPress={() => navigation.navigate('LoanBook')}
        />
      }
    />
  )
}

export default CashQueueScreen
