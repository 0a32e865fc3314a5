// Steps through the screens that several tests share.

import type { AppDriver } from '@/e2e/support/AppDriver'
import { API_URL } from '@/e2e/support/environment'
import type { Payment } from '@/types/api.generated'

export const openVehicle = async (app: AppDriver): Promise<void> => {
  await app.pressButton('Browse vehicles')
  await app.pressButton(/Toyota Premio 2016/)
}

export const submitNationalId = async (app: AppDriver, photoPath?: string): Promise<void> => {
  await app.pressButton('Verify now')
  await app.pressButton('Agree and continue')
  await app.fillFields({ 'Full name': 'Test Buyer', 'Document number': 'cm90 0123 45ab cd' })
  await app.pickPhoto(0, photoPath)
  await app.pickPhoto(1, photoPath)
  await app.pressButton('Submit for review')
}

export const sendConsultation = async (app: AppDriver): Promise<void> => {
  await app.pressButton('Request consultation')
  await app.fillFields({ Message: 'Can I pay over a year?' })
  await app.pressButton('Send request')
  await app.findText('Requested').waitFor()
}

/** UGX 12,000,000 at 0% for 12 months. */
export const enterAgreement = async (app: AppDriver): Promise<void> => {
  await app.openMenuItem('Loan book')
  await app.pressButton('Create agreement')
  await app.selectFromSheet('Buyer', /Test Buyer/)
  await app.selectFromSheet('Vehicle', /Toyota Premio/)
  await app.fillFields({
    'Amount financed': '12,000,000',
    'Interest per year, reducing balance (%)': '0',
    'Term in months': '12',
  })
  await app.pressButton('Create agreement')
}

/** Starts a payment from the Dashboard, and returns its id. */
export const startPayment = async (
  app: AppDriver,
  method: 'Mobile Money' | 'FinFlo' | 'Cash',
  amount: string,
): Promise<string> => {
  await app.pressButton(/^Pay UGX/)
  await app.fillFields({ Amount: amount })
  await app.chooseOption(method)
  await app.pressButton('Continue')
  const response = app.page.waitForResponse(
    (candidate) => candidate.url() === `${API_URL}/payments` && candidate.status() === 201,
  )
  await app.pressButton('Confirm')
  return ((await (await response).json()) as Payment).id
}
