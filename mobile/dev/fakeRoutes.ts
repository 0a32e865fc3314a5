import { buyerAccount, CREATED_AT, kycDocument } from '@/dev/fixtures/accounts'
import { agreement, pendingPayment, portfolio, quote } from '@/dev/fixtures/financing'
import { company, vehicle } from '@/dev/fixtures/marketplace'
import type * as Api from '@/types/api.generated'
import type { BodyOf, Method, Page, PathOf, ResultOf } from '@/types/operations'

export interface Records {
  account: Api.Account
  agreements: Api.AgreementDetail[]
  consultations: Api.ConsultationDetail[]
  documents: Api.KycDocumentDetail[]
  inspections: Api.InspectionDetail[]
  notifications: Api.Notification[]
  payments: Api.PaymentDetail[]
  reminders: Api.Reminder[]
  vehicles: (typeof vehicle)[]
}

type Routes = {
  [M in Method]?: {
    [P in PathOf<M>]?: (request: { id: string; body: BodyOf<M, P> }) => ResultOf<M, P>
  }
}

export const createRecords = (): Records => ({
  account: buyerAccount,
  agreements: [agreement],
  consultations: [],
  documents: [],
  inspections: [],
  notifications: [],
  payments: [],
  reminders: [],
  vehicles: [vehicle],
})

const NEW_RECORD = {
  id: 'new-record',
  created_at: CREATED_AT,
  buyer_name: agreement.buyer_name,
  company_name: agreement.company_name,
  vehicle_name: agreement.vehicle_name,
}

const toPage = <Item>(results: Item[]): Page<Item> => ({ results, next: null })

const findRecord = <Item extends { id: string }>(items: Item[], id: string): Item => {
  const item = items.find((candidate) => candidate.id === id)
  if (!item) {
    throw new Error(`The fake server has no record with id=${id}`)
  }
  return item
}

const addRecord = <Item>(items: Item[], item: Item): Item => {
  items.unshift(item)
  return item
}

/** The routes store and return records. They apply no money rule, filter or permission. */
export const createRoutes = (records: Records): Routes => ({
  get: {
    '/ping': () => undefined,
    '/me': () => records.account,
    '/support': () => ({ email: 'support@example.com', whatsapp: '+256700000999' }),
    '/dashboard': () => ({
      kyc_status: records.account.kyc_status,
      agreements: records.agreements,
      recent_payments: records.payments,
      progress: records.agreements[0] ? null : { step: 'verify_identity', consultation_id: null },
    }),
    '/agreements': () => toPage(records.agreements),
    '/agreements/{id}': ({ id }) => findRecord(records.agreements, id),
    '/agreements/{id}/payment-options': () => ({
      methods: ['mobile_money', 'cash'],
      min_ugx: 1_000,
      mobile_money_max_ugx: 5_000_000,
      open_payments: records.payments,
    }),
    '/companies': () => toPage([company]),
    '/companies/{id}': () => company,
    '/consultations': () => toPage(records.consultations),
    '/inspections/{id}': ({ id }) => findRecord(records.inspections, id),
    '/kyc/documents': () => toPage(records.documents),
    '/kyc/documents/{id}': ({ id }) => findRecord(records.documents, id),
    '/notifications': () => toPage(records.notifications),
    '/notifications/unread-count': () => ({
      unread_count: records.notifications.filter(({ read_at }) => !read_at).length,
    }),
    '/payments': () => toPage(records.payments),
    '/payments/{id}': ({ id }) => findRecord(records.payments, id),
    '/quotes': () => quote,
    '/reminders': () => toPage(records.reminders),
    '/reports/portfolio': () => portfolio,
    '/vehicles': () => toPage(records.vehicles),
    '/vehicles/{id}': ({ id }) => findRecord(records.vehicles, id),
  },
  post: {
    '/auth/code': ({ body }) => body,
    '/auth/verify': () => ({ access: 'access', refresh: 'refresh', user: records.account }),
    '/auth/refresh': () => ({ access: 'refreshed-access' }),
    '/auth/sign-out': () => undefined,
    '/cash-receipts': ({ body }) =>
      addRecord(records.payments, { ...pendingPayment, ...body, status: 'success' }),
    '/consultations': ({ body }) =>
      addRecord(records.consultations, {
        ...NEW_RECORD,
        ...body,
        status: 'requested',
        needs_reply: true,
        reply: '',
        replied_at: null,
        decline_reason: '',
        budget_ugx: body.budget_ugx ?? null,
        buyer: records.account,
        company,
        vehicle: null,
        messages: [],
        offers: [],
      }),
    '/devices': ({ body }) => ({ ...body, id: 'device-1' }),
    '/inspections': ({ body }) =>
      addRecord(records.inspections, {
        ...NEW_RECORD,
        location_note: '',
        ...body,
        status: 'requested',
        next_statuses: ['cancelled'],
        buyer: records.account,
        company,
      }),
    '/kyc/documents': () => addRecord(records.documents, kycDocument),
    '/kyc/documents/{id}/reject': ({ id }) => findRecord(records.documents, id),
    '/notifications/{id}/read': () => undefined,
    '/notifications/read-all': () => {
      records.notifications = records.notifications.map((item) => ({
        ...item,
        read_at: CREATED_AT,
      }))
    },
    '/payments': ({ body }) =>
      addRecord(records.payments, {
        ...pendingPayment,
        created_at: new Date().toISOString(),
        amount_ugx: body.amount_ugx,
      }),
    '/reminders': ({ body }) => addRecord(records.reminders, { ...NEW_RECORD, ...body }),
  },
  patch: {
    '/me': ({ body }) => (records.account = { ...records.account, ...body }),
    '/reminders/{id}': ({ id, body }) => Object.assign(findRecord(records.reminders, id), body),
  },
  delete: {
    '/reminders/{id}': ({ id }) => {
      records.reminders = records.reminders.filter((reminder) => reminder.id !== id)
    },
  },
})
