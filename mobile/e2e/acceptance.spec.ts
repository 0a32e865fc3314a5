import { addDays } from 'date-fns/addDays'

import { expect, test } from '@/e2e/support/fixtures'
import {
  enterAgreement,
  openVehicle,
  sendConsultation,
  startPayment,
  submitNationalId,
} from '@/e2e/support/flows'
import {
  AGENT_EMAIL,
  BUYER_PHONE,
  createApprovedBuyer,
  createConsultation,
  createReviewer,
  createVehicle,
  REVIEWER_EMAIL,
} from '@/e2e/support/records'
import { decideCharge, runJob } from '@/e2e/support/server'

test('1. a new user sees "No financing yet" and the KYC banner', async ({ openApp }) => {
  const app = await openApp('+256 700000001')

  await expect(app.findText('No financing yet')).toBeVisible()
  await expect(app.findText('Verify your identity')).toBeVisible()
})

test('2. requesting a consultation without KYC prompts for KYC', async ({ lender, openApp }) => {
  await createVehicle(lender)
  const app = await openApp(BUYER_PHONE)

  await openVehicle(app)
  await app.pressButton('Request consultation')

  await expect(app.findText('once your ID has been approved')).toBeVisible()
  expect((await lender.agent.api.get('/consultations')).data).toMatchObject({ results: [] })
})

test('3. a reviewer approves a National ID and the buyer gets a push', async ({ openApp }) => {
  createReviewer()
  const app = await openApp(BUYER_PHONE)
  await submitNationalId(app)
  await expect(app.findText('Pending')).toBeVisible()

  const reviewerApp = await openApp(REVIEWER_EMAIL)
  await reviewerApp.pressButton(/Test Buyer/)
  await reviewerApp.pressAndConfirm('Approve')

  await expect(app.findText('Approved')).toBeVisible()
  await expect.poll(() => app.listPushes()).toEqual([expect.stringMatching(/approved/i)])
})

test("4. the filter 'SUV up to 100M' leaves only the 80M SUV", async ({ lender, openApp }) => {
  await createVehicle(lender, { model: 'Harrier', type: 'suv', price_ugx: 80_000_000 })
  await createVehicle(lender, { model: 'Premio', type: 'sedan', price_ugx: 40_000_000 })
  await createVehicle(lender, { model: 'Prado', type: 'suv', price_ugx: 120_000_000 })
  const app = await openApp(BUYER_PHONE)

  await app.pressButton('Browse vehicles')
  await app.pressButton('Filter and sort')
  await app.chooseOption('SUV')
  await app.fillFields({ 'Highest price': '100,000,000' })
  await app.pressButton('Show vehicles')

  await expect(app.findButton(/Toyota/)).toHaveText([/Harrier.*80,000,000/])
})

test("5. a notification opens the agent's reply", async ({ reviewer, lender, openApp }) => {
  await createVehicle(lender)
  await createApprovedBuyer(reviewer)
  const app = await openApp(BUYER_PHONE)
  await openVehicle(app)
  await sendConsultation(app)

  const agentApp = await openApp(AGENT_EMAIL)
  await agentApp.openMenuItem('Consultations')
  await agentApp.pressButton(/Test Buyer/)
  await agentApp.fillFields({ Message: 'Yes, with a 20% deposit.' })
  await agentApp.pressButton('Send message')
  await app.openNotification(/Test Finance/)

  await expect(app.findText('Preferred contact')).toBeVisible()
  await expect(app.findText('Yes, with a 20% deposit.')).toBeVisible()
})

test('6. a new agreement has 12 instalments of 1,000,000', async ({ buyer, vehicle, openApp }) => {
  await createConsultation(buyer, vehicle)
  const app = await openApp(BUYER_PHONE)
  const agentApp = await openApp(AGENT_EMAIL)

  await enterAgreement(agentApp)

  await expect(agentApp.findInstalments()).toHaveText(Array<RegExp>(12).fill(/UGX\s1,000,000/))
  await expect(app.findFact('Outstanding', 'UGX 12,000,000')).toBeVisible()
})

test('7. Mobile Money of 1,500,000 pays one and a half instalments', async ({ borrowerApp }) => {
  const paymentId = await startPayment(borrowerApp, 'Mobile Money', '1,500,000')
  await expect(borrowerApp.findText('Payment pending')).toBeVisible()

  await decideCharge(paymentId, 'success')

  await expect(borrowerApp.findText('Payment received')).toBeVisible()
  await borrowerApp.pressButton('View agreement')
  await expect(borrowerApp.findInstalments().nth(0)).toHaveText(/Paid$/)
  await expect(borrowerApp.findInstalments().nth(1)).toHaveText(/UGX\s500,000 paid.*Partial$/)
  await expect(borrowerApp.findFact('Outstanding', 'UGX 10,500,000')).toBeVisible()
})

test('8. a failed payment leaves the balance unchanged', async ({ borrowerApp }) => {
  await decideCharge(await startPayment(borrowerApp, 'Mobile Money', '1,500,000'), 'failed')

  await expect(borrowerApp.findText('Payment failed')).toBeVisible()
  await borrowerApp.pressButton('View agreement')
  await expect(borrowerApp.findInstalments().nth(0)).toHaveText(/Upcoming$/)
  await expect(borrowerApp.findFact('Outstanding', 'UGX 12,000,000')).toBeVisible()
})

test('9. cash reduces the balance once an agent records it', async ({ borrowerApp, openApp }) => {
  await startPayment(borrowerApp, 'Cash', '1,000,000')
  await expect(borrowerApp.findText('Awaiting cash')).toBeVisible()

  const agentApp = await openApp(AGENT_EMAIL)
  await agentApp.openMenuItem('Cash to receive')
  await agentApp.pressButton(/Test Buyer/)
  await agentApp.pressButton('Record cash')
  await agentApp.fillFields({ 'Amount received': '1,000,000', 'Receipt number': 'R-101' })
  await agentApp.pressButton('Record cash')

  await expect(borrowerApp.findText('Payment received')).toBeVisible()
  await expect(borrowerApp.findFact('Receipt number', 'R-101')).toBeVisible()
  await expect(borrowerApp.findFact('Outstanding', 'UGX 11,000,000')).toBeVisible()
})

test('10. a reminder is pushed at 09:00, two days early', async ({ agreement, borrowerApp }) => {
  await borrowerApp.openMenuItem('Reminders')
  await borrowerApp.pressButton('Add reminder')
  await borrowerApp.chooseOption('2 days before')
  await borrowerApp.pressButton(/^Time of day/)
  await borrowerApp.page.locator('input[type=time]').fill('09:00')
  await borrowerApp.pressButton('Done')
  await borrowerApp.pressButton('Save')
  await expect(borrowerApp.findText('2 days before, 09:00')).toBeVisible()
  const sendDate = addDays(`${agreement.next_due_date}T12:00Z`, -2).toISOString().slice(0, 10)

  const earlyRun = await runJob('send_due_reminders', `${sendDate}T08:59+03:00`)
  await runJob('send_due_reminders', `${sendDate}T09:00+03:00`)

  expect(earlyRun.data).toEqual({ record_count: 0 })
  await expect
    .poll(() => borrowerApp.listPushes())
    .toEqual([expect.stringMatching(/^Payment reminder: UGX\s1,000,000/)])
})

test('11. in airplane mode the Dashboard is cached and Pay is off', async ({ borrowerApp }) => {
  await borrowerApp.openMenuItem('Help')

  await borrowerApp.page.context().setOffline(true)
  await borrowerApp.openMenuItem('Dashboard')

  await expect(borrowerApp.findText('Last updated')).toBeVisible()
  await expect(borrowerApp.findFact('Outstanding', 'UGX 12,000,000')).toBeVisible()
  await expect(borrowerApp.findButton(/^Pay UGX/)).toBeDisabled()
})

test('12. Write review needs a completed consultation', async ({ buyer, vehicle, openApp }) => {
  await createConsultation(buyer, vehicle)
  const app = await openApp(BUYER_PHONE)

  await openVehicle(app)
  await app.pressButton(/Financed by/)

  await expect(app.findText('You can write a review after')).toBeVisible()
  await expect(app.findButton('Write review')).toBeHidden()
})
