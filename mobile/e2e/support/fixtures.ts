import { test as base, type BrowserContext } from '@playwright/test'

import { AppDriver } from '@/e2e/support/AppDriver'
import * as records from '@/e2e/support/records'
import { runManagementCommand } from '@/e2e/support/server'
import type { AgreementDetail, VehicleDetail } from '@/types/api.generated'

interface Fixtures {
  emptyDatabase: void
  /** Installs the app afresh, and signs in through its screens. */
  openApp: (contact: string) => Promise<AppDriver>
  reviewer: records.TestUser
  lender: records.Lender
  vehicle: VehicleDetail
  /** KYC-approved, with the phone number `BUYER_PHONE`. */
  buyer: records.TestUser
  agreement: AgreementDetail
  /** The app of `buyer`, showing `agreement` on the Dashboard. */
  borrowerApp: AppDriver
}

export const test = base.extend<Fixtures>({
  emptyDatabase: [
    async ({}, provide) => {
      runManagementCommand('flush', '--no-input')
      await provide()
    },
    { auto: true },
  ],
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = []
    const uncaughtErrors: Error[] = []
    await provide(async (contact) => {
      const context = await browser.newContext()
      contexts.push(context)
      const app = new AppDriver(await context.newPage())
      app.page.on('pageerror', (error) => uncaughtErrors.push(error))
      await app.restartApp()
      await app.signIn(contact)
      return app
    })
    await Promise.all(contexts.map((context) => context.close()))
    base.expect(uncaughtErrors).toEqual([])
  },
  reviewer: async ({}, provide) => {
    records.createReviewer()
    await provide(await records.signInThroughApi(records.REVIEWER_EMAIL))
  },
  lender: async ({ reviewer }, provide) => provide(await records.createLender(reviewer)),
  vehicle: async ({ lender }, provide) => provide(await records.createVehicle(lender)),
  buyer: async ({ reviewer }, provide) => provide(await records.createApprovedBuyer(reviewer)),
  agreement: async ({ lender, buyer, vehicle }, provide) =>
    provide(await records.createAgreement(lender, buyer, vehicle)),
  borrowerApp: async ({ agreement, openApp }, provide) => {
    const app = await openApp(records.BUYER_PHONE)
    await app.findText(agreement.reference).waitFor()
    await provide(app)
  },
})

export { expect } from '@playwright/test'
