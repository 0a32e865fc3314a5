import type { NotificationKind } from '@/types/api.generated'
import type { Destination } from '@/types/navigation'

/** Returns the screen of the record, or the inbox for a kind that a newer server has added. */
export const getNotificationDestination = (kind: string, targetId: string): Destination => {
  const agreement: Destination = { name: 'Agreement', params: { agreementId: targetId } }
  const payment: Destination = { name: 'Payment', params: { paymentId: targetId } }
  const consultation: Destination = { name: 'Consultation', params: { consultationId: targetId } }
  const destinations: Record<string, Destination> = {
    agreement,
    payment_reminder: agreement,
    instalment_overdue: agreement,
    payment_result: payment,
    cash_request: payment,
    payment_exception: { name: 'PaymentExceptions' },
    consultation_reply: consultation,
    consultation_request: consultation,
    inspection: { name: 'Inspection', params: { inspectionId: targetId } },
    kyc_status: { name: 'Kyc' },
    kyc_review: { name: 'KycReview', params: { documentId: targetId } },
    company_status: { name: 'CompanySettings' },
    dealer_status: { name: 'Dealers' },
  } satisfies Record<NotificationKind, Destination>
  return destinations[kind] ?? { name: 'Notifications' }
}
