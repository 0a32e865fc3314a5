import ActionButton from '@/components/buttons/ActionButton'
import Spinner from '@/components/feedback/Spinner'
import StateMessage from '@/components/feedback/StateMessage'
import { useIsOnline } from '@/context/appState'
import { translate } from '@/lang/translate'
import type { QueryState } from '@/types/queryState'
import { getErrorMessage } from '@/utils/errors'

interface QueryFallbackProps {
  query: QueryState
}

/** The offline, error and loading states of a query that has no data. */
const QueryFallback = ({ query }: QueryFallbackProps) => {
  const isOnline = useIsOnline()
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-off"
        title={translate('OFFLINE_UNAVAILABLE')}
        text={translate('OFFLINE_UNAVAILABLE_TEXT')}
      />
    )
  }
  if (query.error && !query.isFetching) {
    return (
      <StateMessage
        icon="error-outline"
        title={translate('LOAD_FAILED')}
        text={getErrorMessage(query.error)}
      >
        <ActionButton variant="secondary" label={translate('TRY_AGAIN')} onPress={query.refetch} />
      </StateMessage>
    )
  }
  return <Spinner />
}

export default QueryFallback
