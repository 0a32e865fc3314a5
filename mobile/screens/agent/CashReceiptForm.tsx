import { useNavigation } from '@react-navigation/native'

import AmountField from '@/components/fields/AmountField'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import { cashReceiptSchema } from '@/forms/financingSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useRecordCash } from '@/hooks/payments'
import { translate } from '@/lang/translate'
import type { Navigation } from '@/types/navigation'

interface CashReceiptFormProps {
  agreementId: string
  cashRequestId: string | undefined
}

/** The amount starts empty, so that the agent enters what they counted. */
const CashReceiptForm = ({ agreementId, cashRequestId }: CashReceiptFormProps) => {
  const navigation = useNavigation<Navigation>()
  const recordCash = useRecordCash()
  const form = useApiForm({
    schema: cashReceiptSchema,
    defaultValues: { amount_ugx: '', receipt_no: '' },
    onSubmit: async (values) => {
      const payment = await recordCash({
        ...values,
        agreement_id: agreementId,
        payment_id: cashRequestId,
      })
      navigation.replace('Payment', { paymentId: payment.id })
    },
  })

  return (
    <Form form={form} submitLabel={translate('RECORD_CASH')}>
      <AmountField form={form} name="amount_ugx" label={translate('AMOUNT_RECEIVED')} />
      <TextField
        form={form}
        name="receipt_no"
        label={translate('RECEIPT_NUMBER')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Form>
  )
}

export default CashReceiptForm
