import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import AppText from '@/components/base/AppText'
import FactRow from '@/components/base/FactRow'
import KeyAmount from '@/components/base/KeyAmount'
import AmountField from '@/components/fields/AmountField'
import ChipGroup from '@/components/fields/ChipGroup'
import ChoiceField from '@/components/fields/ChoiceField'
import FieldFrame from '@/components/fields/FieldFrame'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import Dialog from '@/components/overlays/Dialog'
import { useAccount } from '@/context/AccountContext'
import { paymentSchema } from '@/forms/financingSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useCreatePayment } from '@/hooks/payments'
import { toKeySuffix, translate } from '@/lang/translate'
import type { AgreementDetail, CreatePaymentRequest, PaymentOptions } from '@/types/api.generated'
import { formatContact } from '@/utils/contacts'
import { formatDate } from '@/utils/dates'
import { formatUgx, toFieldText } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'
import { formatPaymentMethod } from '@/utils/payments'

interface PayFormProps {
  agreement: AgreementDetail
  options: PaymentOptions
  onCreated: (paymentId: string) => void
}

const PayForm = ({ agreement, options, onCreated }: PayFormProps) => {
  const { phone } = useAccount()
  const createPayment = useCreatePayment()
  // Set while the buyer is confirming it.
  const [request, setRequest] = useState<CreatePaymentRequest | null>(null)
  const unpaidInstalments = agreement.instalments.filter(({ payable_ugx }) => payable_ugx > 0)

  const form = useApiForm({
    schema: paymentSchema,
    defaultValues: {
      amount_ugx: toFieldText(agreement.pay_now_ugx),
      method: options.methods[0] ?? 'cash',
      payer_phone: formatContact(phone ?? ''),
    },
    onSubmit: (values) =>
      setRequest({
        ...values,
        agreement_id: agreement.id,
        payer_phone: values.method === 'cash' ? null : values.payer_phone,
      }),
  })
  const [method, amountText] = useWatch({ control: form.control, name: ['method', 'amount_ugx'] })

  const sendPayment = async (body: CreatePaymentRequest) => {
    try {
      onCreated((await createPayment(body)).id)
    } catch (error) {
      form.showError(error)
    } finally {
      setRequest(null)
    }
  }

  return (
    <Form canDiscardSilently form={form} submitLabel={translate('CONTINUE')}>
      <FieldFrame label={translate('PAY_THROUGH')}>
        <ChipGroup
          isSingleLine
          options={unpaidInstalments.map(({ number, due_date, payable_ugx }) => ({
            value: toFieldText(payable_ugx),
            label: `${number} · ${formatDate(due_date)}`,
          }))}
          value={amountText}
          onChange={(value) => form.setValue('amount_ugx', value, { shouldValidate: true })}
        />
      </FieldFrame>
      <AmountField
        form={form}
        name="amount_ugx"
        label={translate('AMOUNT')}
        hint={translate('AMOUNT_HINT', { amount: formatUgx(options.min_ugx) })}
      />
      <ChoiceField
        form={form}
        name="method"
        label={translate('PAY_BY')}
        hint={translate(`METHOD_${toKeySuffix(method)}_HINT`, {
          amount: formatUgx(options.mobile_money_max_ugx),
        })}
        options={buildOptions(options.methods, formatPaymentMethod)}
      />
      {method !== 'cash' && (
        <TextField
          form={form}
          name="payer_phone"
          label={translate('PAYING_NUMBER')}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      {request && (
        <Dialog
          title={translate('CONFIRM_PAYMENT')}
          confirmLabel={translate('CONFIRM')}
          onConfirm={() => sendPayment(request)}
          onClose={() => setRequest(null)}
        >
          <KeyAmount label={formatPaymentMethod(request.method)} amountUgx={request.amount_ugx} />
          <FactRow label={translate('PAYING_NUMBER')} value={request.payer_phone} />
          <AppText>
            {translate(request.method === 'cash' ? 'METHOD_CASH_HINT' : 'PIN_PROMPT_HINT')}
          </AppText>
        </Dialog>
      )}
    </Form>
  )
}

export default PayForm
