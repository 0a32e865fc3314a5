import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type {
  Buyer,
  FinancingTerms,
  Offer,
  Reminder,
  Review,
  VehicleDetail,
  VehicleReference,
} from '@/types/api.generated'

export type LoanBookFilter = 'all' | 'in_arrears' | 'due_this_week'

/** A screen that shows a record takes its id. A form takes the record that pre-fills it. */
export type Routes = {
  SignIn: undefined
  VerifyCode: { contact: string }

  Home: undefined
  Notifications: undefined
  Settings: undefined
  EditProfile: undefined
  ChangeContact: { field: 'phone' | 'email' }
  Help: { paymentReference: string } | undefined
  PrivacyNotice: undefined
  PersonalData: undefined
  Kyc: undefined

  Marketplace: undefined
  Vehicle: { vehicleId: string }
  CompanyProfile: { companyId: string }
  CompanyReviews: { companyId: string }
  ReviewForm: { companyId: string; review: Review | null }
  Consultations: undefined
  Consultation: { consultationId: string }
  ConsultationForm: { companyId: string; vehicleId?: string; subject: string }
  Inspections: undefined
  Inspection: { inspectionId: string }
  InspectionForm: { vehicleId: string; subject: string }

  Agreements: undefined
  Agreement: { agreementId: string }
  Pay: { agreementId: string }
  Payment: { paymentId: string }
  Transactions: { agreementId?: string } | undefined
  Reminders: { agreementId: string } | undefined
  ReminderForm: { agreementId: string; reminder?: Reminder }

  LoanBook: { filter: LoanBookFilter } | undefined
  AgreementForm: { buyer: Buyer; offer: Offer } | undefined
  OfferForm: {
    consultationId: string
    vehicle: VehicleReference | null
    depositUgx: number | null
    publishedTerms?: FinancingTerms | null
  }
  RescheduleInspection: { inspectionId: string }
  CashQueue: undefined
  RecordCash: { agreementId: string }
  PaymentExceptions: undefined
  Exports: undefined
  Listings: undefined
  Listing: { vehicleId: string }
  ListingForm: { vehicle: VehicleDetail } | undefined
  CompanySettings: undefined
  Dealers: undefined
  DealerForm: undefined
  AuditLog: undefined

  KycReview: { documentId: string }
  Companies: undefined
  Company: { companyId: string }
  CompanyForm: undefined
  AgentForm: { companyId: string }
}

export type RouteName = keyof Routes

export type Destination = { [Name in RouteName]: { name: Name; params?: Routes[Name] } }[RouteName]

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>

export type Navigation = ScreenProps<'Home'>['navigation']
