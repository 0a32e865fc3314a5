import type { ComponentType } from 'react'

import type { IconName } from '@/components/base/Icon'
import type { TextKey } from '@/lang/translate'
import AccountScreen from '@/screens/account/AccountScreen'
import ChangeContactScreen from '@/screens/account/ChangeContactScreen'
import EditProfileScreen from '@/screens/account/EditProfileScreen'
import HelpScreen from '@/screens/account/HelpScreen'
import InboxScreen from '@/screens/account/InboxScreen'
import KycScreen from '@/screens/account/KycScreen'
import PersonalDataScreen from '@/screens/account/PersonalDataScreen'
import PrivacyNoticeScreen from '@/screens/account/PrivacyNoticeScreen'
import AgentHomeScreen from '@/screens/agent/AgentHomeScreen'
import AgreementFormScreen from '@/screens/agent/AgreementFormScreen'
import CashQueueScreen from '@/screens/agent/CashQueueScreen'
import CompanySettingsScreen from '@/screens/agent/CompanySettingsScreen'
import DealerFormScreen from '@/screens/agent/DealerFormScreen'
import ExportsScreen from '@/screens/agent/ExportsScreen'
import ListingFormScreen from '@/screens/agent/ListingFormScreen'
import ListingScreen from '@/screens/agent/ListingScreen'
import ListingsScreen from '@/screens/agent/ListingsScreen'
import LoanBookScreen from '@/screens/agent/LoanBookScreen'
import OfferFormScreen from '@/screens/agent/OfferFormScreen'
import PaymentExceptionsScreen from '@/screens/agent/PaymentExceptionsScreen'
import RecordCashScreen from '@/screens/agent/RecordCashScreen'
import RescheduleInspectionScreen from '@/screens/agent/RescheduleInspectionScreen'
import AgreementScreen from '@/screens/financing/AgreementScreen'
import AgreementsScreen from '@/screens/financing/AgreementsScreen'
import DashboardScreen from '@/screens/financing/DashboardScreen'
import PaymentScreen from '@/screens/financing/PaymentScreen'
import PayScreen from '@/screens/financing/PayScreen'
import ReminderFormScreen from '@/screens/financing/ReminderFormScreen'
import RemindersScreen from '@/screens/financing/RemindersScreen'
import TransactionsScreen from '@/screens/financing/TransactionsScreen'
import CompanyProfileScreen from '@/screens/marketplace/CompanyProfileScreen'
import CompanyReviewsScreen from '@/screens/marketplace/CompanyReviewsScreen'
import ConsultationFormScreen from '@/screens/marketplace/ConsultationFormScreen'
import ConsultationScreen from '@/screens/marketplace/ConsultationScreen'
import ConsultationsScreen from '@/screens/marketplace/ConsultationsScreen'
import InspectionFormScreen from '@/screens/marketplace/InspectionFormScreen'
import InspectionScreen from '@/screens/marketplace/InspectionScreen'
import InspectionsScreen from '@/screens/marketplace/InspectionsScreen'
import MarketplaceScreen from '@/screens/marketplace/MarketplaceScreen'
import ReviewFormScreen from '@/screens/marketplace/ReviewFormScreen'
import VehicleScreen from '@/screens/marketplace/VehicleScreen'
import AgentFormScreen from '@/screens/reviewer/AgentFormScreen'
import AuditLogScreen from '@/screens/reviewer/AuditLogScreen'
import CompaniesScreen from '@/screens/reviewer/CompaniesScreen'
import CompanyFormScreen from '@/screens/reviewer/CompanyFormScreen'
import CompanyScreen from '@/screens/reviewer/CompanyScreen'
import DealersScreen from '@/screens/reviewer/DealersScreen'
import KycQueueScreen from '@/screens/reviewer/KycQueueScreen'
import KycReviewScreen from '@/screens/reviewer/KycReviewScreen'
import type { Role } from '@/types/api.generated'
import type { RouteName, ScreenProps } from '@/types/navigation'

interface ScreenDefinition {
  name: RouteName
  component: ComponentType
  titleKey: TextKey
  /** Set for the screens that the drawer lists. */
  menuIcon?: IconName
}

const defineScreen = <Name extends RouteName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  titleKey: TextKey,
  menuIcon?: IconName,
): ScreenDefinition => ({
  name,
  component: component as ComponentType,
  titleKey,
  menuIcon,
})

const COMMON_SCREENS = [
  defineScreen('Settings', AccountScreen, 'PROFILE_AND_SETTINGS', 'settings'),
  defineScreen('Help', HelpScreen, 'HELP', 'help-outline'),
  defineScreen('Notifications', InboxScreen, 'NOTIFICATIONS'),
  defineScreen('EditProfile', EditProfileScreen, 'NAME_AND_DISTRICT'),
  defineScreen('ChangeContact', ChangeContactScreen, 'CHANGE_CONTACT'),
  defineScreen('PrivacyNotice', PrivacyNoticeScreen, 'PRIVACY_NOTICE'),
  defineScreen('PersonalData', PersonalDataScreen, 'MY_DATA'),
]

const BUYER_AND_AGENT_SCREENS = [
  defineScreen('Consultations', ConsultationsScreen, 'CONSULTATIONS', 'forum'),
  defineScreen('Inspections', InspectionsScreen, 'INSPECTIONS', 'event'),
  defineScreen('Transactions', TransactionsScreen, 'TRANSACTIONS', 'receipt-long'),
  defineScreen('Consultation', ConsultationScreen, 'CONSULTATION'),
  defineScreen('Inspection', InspectionScreen, 'INSPECTION'),
  defineScreen('Agreement', AgreementScreen, 'AGREEMENT'),
  defineScreen('Payment', PaymentScreen, 'PAYMENT'),
]

const STAFF_SCREENS = [
  defineScreen('Dealers', DealersScreen, 'DEALERS', 'storefront'),
  defineScreen('AuditLog', AuditLogScreen, 'AUDIT_LOG', 'history'),
]

/** In drawer order. The first screen is where the role lands. */
export const SCREENS_BY_ROLE: Record<Role, ScreenDefinition[]> = {
  buyer: [
    defineScreen('Home', DashboardScreen, 'DASHBOARD', 'home'),
    defineScreen('Marketplace', MarketplaceScreen, 'MARKETPLACE', 'directions-car'),
    defineScreen('Agreements', AgreementsScreen, 'AGREEMENTS', 'description'),
    ...BUYER_AND_AGENT_SCREENS,
    defineScreen('Reminders', RemindersScreen, 'REMINDERS', 'alarm'),
    ...COMMON_SCREENS,
    defineScreen('Kyc', KycScreen, 'IDENTITY'),
    defineScreen('Vehicle', VehicleScreen, 'VEHICLE'),
    defineScreen('CompanyProfile', CompanyProfileScreen, 'COMPANY'),
    defineScreen('CompanyReviews', CompanyReviewsScreen, 'REVIEWS'),
    defineScreen('ReviewForm', ReviewFormScreen, 'WRITE_REVIEW'),
    defineScreen('ConsultationForm', ConsultationFormScreen, 'REQUEST_CONSULTATION'),
    defineScreen('InspectionForm', InspectionFormScreen, 'SCHEDULE_INSPECTION'),
    defineScreen('Pay', PayScreen, 'PAY'),
    defineScreen('ReminderForm', ReminderFormScreen, 'SET_REMINDER'),
  ],
  agent: [
    defineScreen('Home', AgentHomeScreen, 'AGENT_CONSOLE', 'home'),
    defineScreen('LoanBook', LoanBookScreen, 'LOAN_BOOK', 'menu-book'),
    ...BUYER_AND_AGENT_SCREENS,
    defineScreen('CashQueue', CashQueueScreen, 'CASH_QUEUE', 'payments'),
    defineScreen(
      'PaymentExceptions',
      PaymentExceptionsScreen,
      'PAYMENT_EXCEPTIONS',
      'report-problem',
    ),
    defineScreen('Exports', ExportsScreen, 'EXPORTS', 'download'),
    defineScreen('Listings', ListingsScreen, 'LISTINGS', 'directions-car'),
    defineScreen('CompanySettings', CompanySettingsScreen, 'COMPANY', 'account-balance'),
    ...STAFF_SCREENS,
    ...COMMON_SCREENS,
    defineScreen('AgreementForm', AgreementFormScreen, 'CREATE_AGREEMENT'),
    defineScreen('OfferForm', OfferFormScreen, 'MAKE_OFFER'),
    defineScreen('RescheduleInspection', RescheduleInspectionScreen, 'RESCHEDULE'),
    defineScreen('RecordCash', RecordCashScreen, 'RECORD_CASH'),
    defineScreen('Listing', ListingScreen, 'VEHICLE'),
    defineScreen('ListingForm', ListingFormScreen, 'VEHICLE_DETAILS'),
    defineScreen('DealerForm', DealerFormScreen, 'ADD_DEALER'),
  ],
  reviewer: [
    defineScreen('Home', KycQueueScreen, 'KYC_QUEUE', 'badge'),
    defineScreen('Companies', CompaniesScreen, 'COMPANIES', 'account-balance'),
    ...STAFF_SCREENS,
    ...COMMON_SCREENS,
    defineScreen('KycReview', KycReviewScreen, 'DOCUMENT'),
    defineScreen('Company', CompanyScreen, 'COMPANY'),
    defineScreen('CompanyForm', CompanyFormScreen, 'ADD_COMPANY'),
    defineScreen('AgentForm', AgentFormScreen, 'ADD_AGENT'),
  ],
}

export const listMenuScreens = (role: Role): Required<ScreenDefinition>[] =>
  SCREENS_BY_ROLE[role].filter(
    (screen): screen is Required<ScreenDefinition> => screen.menuIcon !== undefined,
  )
