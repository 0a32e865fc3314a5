import { useState } from 'react'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import ActionButton from '@/components/buttons/ActionButton'
import DateTimeField from '@/components/fields/DateTimeField'
import Form from '@/components/fields/Form'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { dateRangeSchema } from '@/forms/staffSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useFileSharing } from '@/hooks/useFileSharing'
import { translate } from '@/lang/translate'
import { getStartOfMonth } from '@/utils/dates'

const ExportsScreen = () => {
  const { shareCollections, shareLoanBook } = useFileSharing()
  const [defaultValues] = useState(() => ({ start_date: getStartOfMonth(), end_date: new Date() }))
  const form = useApiForm({ schema: dateRangeSchema, defaultValues, onSubmit: shareCollections })

  return (
    <ScreenContainer>
      <Card title={translate('COLLECTIONS')}>
        <AppText color="secondaryText">{translate('COLLECTIONS_TEXT')}</AppText>
        <Form canDiscardSilently form={form} submitLabel={translate('EXPORT_COLLECTIONS')}>
          <DateTimeField form={form} name="start_date" mode="date" label={translate('FIRST_DAY')} />
          <DateTimeField form={form} name="end_date" mode="date" label={translate('LAST_DAY')} />
        </Form>
      </Card>
      <Card title={translate('LOAN_BOOK')}>
        <AppText color="secondaryText">{translate('LOAN_BOOK_TEXT')}</AppText>
        <ActionButton
          needsNetwork
          variant="secondary"
          label={translate('EXPORT_LOAN_BOOK')}
          onPress={shareLoanBook}
        />
      </Card>
    </ScreenContainer>
  )
}

export default ExportsScreen
