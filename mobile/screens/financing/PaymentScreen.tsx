import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import ContactButtons from '@/components/buttons/ContactButtons'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import PaymentOutcome from '@/components/financing/PaymentOutcome'
import ScreenContainer from '@/components/layout/ScreenContainer'
import CompanyFacts from '@/components/marketplace/CompanyFacts'
import { useAccount } from '@/context/AccountContext'
import { usePayment } from '@/hooks/payments'
import { translate } from '@/lang/translate'
import PaymentActions from '@/screens/financing/PaymentActions'
import type { ScreenProps } from '@/types/navigation'
import { formatContact } from '@/utils/contacts'
import { formatDate, formatDateTime } from '@/utils/dates'
import { formatUgx } from '@/utils/numbers'
import { formatPaymentMethod } from '@/utils/payments'

const PaymentScreen = ({ route }: ScreenProps<'Payment'>) => {
  const query = usePayment(route.params.paymentId)
  const payment = query.data
  const isBuyer = useAccount().role === 'buyer'

  if (!payment) {
    return <QueryFallback query={query} />
  }
  return (
    <ScreenContainer query={query}>
      <PaymentOutcome payment={payment} />
      {payment.refund_due_ugx > 0 && (
        <Banner
          tone="warning"
          title={translate('EXCEPTION_REFUND_DUE')}
          text={translate('REFUND_DUE_TEXT', { amount: formatUgx(payment.refund_due_ugx) })}
        />
      )}
      {isBuyer && payment.status === 'awaiting_cash' && (
        <Card title={payment.company.name}>
          <CompanyFacts company={payment.company} />
          <ContactButtons phone={payment.company.support_phone} />
        </Card>
      )}
      <Card>
        <FactRow label={translate('REFERENCE')} value={payment.reference} />
        <FactRow label={translate('VEHICLE')} value={payment.vehicle_name} />
        {!isBuyer && <FactRow label={translate('BUYER')} value={payment.buyer_name} />}
        <FactRow
          label={translate('DATE_AND_TIME')}
          value={formatDateTime(payment.settled_at ?? payment.created_at)}
        />
        <FactRow label={translate('METHOD')} value={formatPaymentMethod(payment.method)} />
        <FactRow label={translate('PAYING_NUMBER')} value={formatContact(payment.payer_phone)} />
        <FactRow label={translate('PROVIDER_REFERENCE')} value={payment.provider_ref} />
        <FactRow label={translate('RECEIPT_NUMBER')} value={payment.receipt_no} />
        {payment.refunded_ugx > 0 && (
          <FactRow label={translate('REFUNDED')} value={formatUgx(payment.refunded_ugx)} />
        )}
        <FactRow label={translate('OUTSTANDING')} value={formatUgx(payment.outstanding_ugx)} />
      </Card>
      {payment.instalments.length > 0 && (
        <Card title={translate('INSTALMENTS_PAID')}>
          {payment.instalments.map(({ number, due_date, applied_ugx }) => (
            <FactRow
              key={number}
              label={`${number} · ${formatDate(due_date)}`}
              value={formatUgx(applied_ugx)}
            />
          ))}
        </Card>
      )}
      <PaymentActions payment={payment} />
    </ScreenContainer>
  )
}

export default PaymentScreen
