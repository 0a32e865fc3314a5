import Banner from '@/components/feedback/Banner'
import { useIsOnline } from '@/context/appState'
import { translate } from '@/lang/translate'
import type { QueryState } from '@/types/queryState'
import { formatDateTime } from '@/utils/dates'

interface LastUpdatedProps {
  query: QueryState
}

/** Dates the data on screen whenever it could not be refreshed. */
const LastUpdated = ({ query }: LastUpdatedProps) => {
  const isOnline = useIsOnline()
  if (query.data === undefined || (isOnline && !query.error)) {
    return null
  }
  const text = translate('LAST_UPDATED', { time: formatDateTime(query.dataUpdatedAt) })
  return isOnline ? (
    <Banner
      tone="warning"
      title={translate('REFRESH_FAILED')}
      text={text}
      onPress={() => void query.refetch()}
    />
  ) : (
    <Banner tone="info" text={text} />
  )
}

export default LastUpdated
