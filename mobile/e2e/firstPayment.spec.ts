import { expect, test } from '@/e2e/support/fixtures'
import {
  enterAgreement,
  openVehicle,
  sendConsultation,
  startPayment,
  submitNationalId,
} from '@/e2e/support/flows'
import { AGENT_EMAIL, BUYER_PHONE, createReviewer, REVIEWER_EMAIL } from '@/e2e/support/records'
import { decideCharge, runManagementCommand } from '@/e2e/support/server'

test('an empty database reaches a settled payment through the screens', async ({ openApp }) => {
  createReviewer()
  const reviewerApp = await openApp(REVIEWER_EMAIL)

  await test.step('the reviewer adds a company and its agent', async () => {
    await reviewerApp.openMenuItem('Companies')
    await reviewerApp.pressButton('Add company')
    await reviewerApp.fillFields({
      'Company name': 'Test Finance',
      'Licence number': 'ML-001',
      'Phone number': '0700 000900',
      Address: 'Plot 1, Test Road',
    })
    await reviewerApp.pressButton('Save')
    await reviewerApp.pressAndConfirm('Verify')
    await reviewerApp.pressButton('Add agent')
    await reviewerApp.fillFields({
      'Full name': 'Test Agent',
      'Phone number or e-mail': AGENT_EMAIL,
    })
    await reviewerApp.pressButton('Save')
    await expect(reviewerApp.findButton('Remove')).toBeVisible()
  })

  const agentApp = await openApp(AGENT_EMAIL)

  await test.step('the agent adds a dealer and the reviewer verifies it', async () => {
    await agentApp.openMenuItem('Dealers')
    await agentApp.pressButton('Add dealer')
    await agentApp.fillFields({ 'Dealer name': 'Test Motors' })
    await agentApp.pressButton('Save')
    await reviewerApp.openNotification(/Test Motors/)
    await reviewerApp.pressAndConfirm('Verify')
  })

  await test.step('the agent lists a vehicle with a photo', async () => {
    await agentApp.openMenuItem('Vehicle listings')
    await agentApp.pressButton('Add vehicle')
    await agentApp.selectFromSheet('Dealer', /Test Motors/)
    await agentApp.fillFields({
      Make: 'Toyota',
      Model: 'Premio',
      Year: '2016',
      Price: 'UGX 15,000,000/=',
      'Mileage (km)': '80 000',
    })
    await agentApp.pressButton('Save')
    await agentApp.pickPhoto(0)
    await expect(agentApp.findText('Cover photo')).toBeVisible()
    await agentApp.pressButton('Back')
  })

  const buyerApp = await openApp(BUYER_PHONE)

  await test.step('the buyer passes KYC and asks about the vehicle', async () => {
    await submitNationalId(buyerApp)
    await reviewerApp.restartApp()
    await reviewerApp.pressButton(/Test Buyer/)
    await reviewerApp.pressAndConfirm('Approve')
    await expect(buyerApp.findText('Approved')).toBeVisible()
    await openVehicle(buyerApp)
    await sendConsultation(buyerApp)
  })

  await test.step('the agent creates the agreement and the buyer pays', async () => {
    await enterAgreement(agentApp)
    await buyerApp.restartApp()
    await decideCharge(await startPayment(buyerApp, 'Mobile Money', '1 000 000'), 'success')
  })

  await expect(buyerApp.findText('Payment received')).toBeVisible()
  await expect(agentApp.findFact('Outstanding', 'UGX 11,000,000')).toBeVisible()
  expect(runManagementCommand('verify_ledger')).toMatch(/no difference/i)
})
