import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native'

import type { Routes } from '@/types/navigation'

export type DrawerRoutes = { Main: NavigatorScreenParams<Routes> }

export const linking: LinkingOptions<DrawerRoutes> = {
  prefixes: ['yange://'],
  config: {
    screens: {
      Main: {
        initialRouteName: 'Home',
        screens: {
          Home: '',
          Agreement: 'agreements/:agreementId',
          Consultation: 'consultations/:consultationId',
          Inspection: 'inspections/:inspectionId',
          Kyc: 'kyc',
          Notifications: 'notifications',
          Payment: 'payments/:paymentId',
          Vehicle: 'vehicles/:vehicleId',
        },
      },
    },
  },
}
