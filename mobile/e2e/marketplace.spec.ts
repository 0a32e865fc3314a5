import { expect, test } from '@/e2e/support/fixtures'
import { openVehicle, sendConsultation } from '@/e2e/support/flows'
import {
  AGENT_EMAIL,
  BUYER_PHONE,
  createApprovedBuyer,
  createConsultation,
  createVehicle,
} from '@/e2e/support/records'

test('the card, calculator, offer and agreement show the same instalment', async ({
  reviewer,
  lender,
  openApp,
}) => {
  const instalment = 'UGX 1,134,716'
  await lender.agent.api.put(`/companies/${lender.companyId}/financing-terms`, {
    annual_rate_pct: '24',
    min_deposit_pct: '20',
    max_term_months: 12,
  })
  await createVehicle(lender, { model: 'Harrier' })
  await createVehicle(lender, { model: 'Premio' })
  await createApprovedBuyer(reviewer)
  const app = await openApp(BUYER_PHONE)
  const agentApp = await openApp(AGENT_EMAIL)

  await app.pressButton('Browse vehicles')
  await app.fillFields({ 'Search make or model': 'harier' })
  await expect(app.findButton(/Toyota/)).toHaveText([/Harrier/])
  await expect(app.findText(`${instalment} a month`)).toBeVisible()
  await app.pressButton(/Harrier/)
  await expect(app.findFact('Monthly instalment', instalment)).toBeVisible()
  await sendConsultation(app)

  await agentApp.openMenuItem('Consultations')
  await agentApp.pressButton(/Test Buyer/)
  await agentApp.pressButton('Make an offer')
  await agentApp.fillFields({
    Deposit: '3,000,000',
    'Interest per year, reducing balance (%)': '24',
    'Term in months': '12',
  })
  await agentApp.pressButton('Send offer')
  await app.pressButton(/Harrier/)
  await expect(app.findFact('Monthly instalment', instalment)).toBeVisible()
  await app.pressAndConfirm('Accept offer')

  await agentApp.pressButton('Create agreement')
  await expect(agentApp.findField('Amount financed')).toHaveValue('12,000,000')
  await agentApp.pressButton('Create agreement')
  await expect(agentApp.findInstalments().first()).toContainText(instalment)
})

test('a buyer accepts the inspection time that the agent proposes', async ({
  reviewer,
  lender,
  openApp,
}) => {
  await createVehicle(lender)
  await createApprovedBuyer(reviewer)
  const app = await openApp(BUYER_PHONE)
  await openVehicle(app)
  await app.pressButton('Schedule inspection')
  await app.pressButton(/^Date and time/)
  await app.pressButton('Done')
  await app.pressButton('Send request')

  const agentApp = await openApp(AGENT_EMAIL)
  await agentApp.openMenuItem('Inspections')
  await agentApp.pressButton(/Test Buyer/)
  await agentApp.pressButton('Reschedule')
  await agentApp.pressButton(/^Date and time/)
  await agentApp.page.locator('input[type=time]').fill('15:30')
  await agentApp.pressButton('Done')
  await agentApp.pressButton('Propose this time')
  await app.pressButton('Confirm this time')

  await expect(app.findText(/, 15:30$/)).toBeVisible()
  await expect(agentApp.findText('Confirmed')).toBeVisible()
})

test('a buyer reviews a company after a completed consultation', async ({
  buyer,
  lender,
  vehicle,
  openApp,
}) => {
  const { id } = await createConsultation(buyer, vehicle)
  await lender.agent.api.post(`/consultations/${id}/messages`, { body: 'Yes, you can.' })
  await buyer.api.post(`/consultations/${id}/close`)
  const app = await openApp(BUYER_PHONE)

  await openVehicle(app)
  await app.pressButton(/Financed by/)
  await app.pressButton('Write review')
  await app.chooseOption('4 out of 5 stars')
  await app.pressButton('Publish')

  await expect(app.findText('Test B.')).toBeVisible()
  await expect(app.findButton('Edit your review')).toBeVisible()
})
