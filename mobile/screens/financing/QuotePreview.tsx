import AppText from '@/components/base/AppText'
import FactRow from '@/components/base/FactRow'
import KeyAmount from '@/components/base/KeyAmount'
import Stack from '@/components/base/Stack'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import CostBreakdown from '@/components/financing/CostBreakdown'
import { useQuote } from '@/hooks/agreements'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { translate, type TextKey } from '@/lang/translate'
import type { QueryOf } from '@/types/operations'
import { formatDate } from '@/utils/dates'
import { ApiError } from '@/utils/errors'

const FIELD_LABELS: Record<string, TextKey> = {
  principal_ugx: 'PRINCIPAL',
  annual_rate_pct: 'INTEREST_RATE',
  term_months: 'TERM_MONTHS',
}

interface QuotePreviewProps {
  /** Undefined while the form is incomplete. */
  terms: QueryOf<'/quotes'> | undefined
}

/** The server's cost for `terms`. It never shows figures that belong to earlier terms. */
const QuotePreview = ({ terms }: QuotePreviewProps) => {
  const termsKey = JSON.stringify(terms)
  const hasSettled = useDebouncedValue(termsKey) === termsKey
  const query = useQuote(hasSettled ? terms : undefined)
  const quote = query.data

  if (!terms) {
    return <AppText color="secondaryText">{translate('PREVIEW_INCOMPLETE')}</AppText>
  }
  if (query.error instanceof ApiError && query.error.status === 400) {
    const [field = ''] = Object.keys(query.error.body.fields)
    return (
      <Banner
        tone="danger"
        title={translate(FIELD_LABELS[field] ?? 'START_DATE')}
        text={query.error.body.message}
      />
    )
  }
  if (!quote) {
    return <QueryFallback query={query} />
  }
  const [firstRow] = quote.instalments
  return (
    <Stack>
      <KeyAmount label={translate('MONTHLY_INSTALMENT')} amountUgx={quote.instalment_ugx} />
      {terms.start_date !== undefined && firstRow && (
        <FactRow label={translate('FIRST_DUE_DATE')} value={formatDate(firstRow.due_date)} />
      )}
      <CostBreakdown cost={quote} />
    </Stack>
  )
}

export default QuotePreview
