import { addDays } from 'date-fns/addDays'

import type { AppDriver } from '@/e2e/support/AppDriver'
import { expect, test } from '@/e2e/support/fixtures'
import { listSentTexts } from '@/e2e/support/server'

const waitForStoredSchedule = (app: AppDriver) =>
  expect.poll(() => app.readStorage()).toContain('instalments')

test('a cold start offline, 30 days after a failed refetch, shows the balance', async ({
  borrowerApp,
}) => {
  await waitForStoredSchedule(borrowerApp)
  await borrowerApp.disconnectServer()
  await borrowerApp.page.clock.setSystemTime(addDays(Date.now(), 1))
  await borrowerApp.restartApp()
  await expect(borrowerApp.findText("You're offline")).toBeVisible()
  await expect.poll(() => borrowerApp.readStorage()).toContain('unreachable')

  await borrowerApp.page.clock.setSystemTime(addDays(Date.now(), 31))
  await borrowerApp.restartApp()

  await expect(borrowerApp.findText('Last updated')).toBeVisible()
  await expect(borrowerApp.findFact('Outstanding', 'UGX 12,000,000')).toBeVisible()
})

test('a schedule that was never opened is readable offline', async ({ borrowerApp }) => {
  await waitForStoredSchedule(borrowerApp)
  await borrowerApp.disconnectServer()
  await borrowerApp.restartApp()

  await borrowerApp.pressButton('View schedule')

  await expect(borrowerApp.findInstalments()).toHaveCount(12)
})

test('a form is disabled offline and keeps its input', async ({ borrowerApp }) => {
  await borrowerApp.pressButton(/^Pay UGX/)
  await borrowerApp.fillFields({ Amount: '250,000' })

  await borrowerApp.page.context().setOffline(true)
  await expect(borrowerApp.findButton('Continue')).toBeDisabled()
  await borrowerApp.page.context().setOffline(false)

  await expect(borrowerApp.findButton('Continue')).toBeEnabled()
  await expect(borrowerApp.findField('Amount')).toHaveValue('250,000')
})

test("the next user has none of the previous user's data", async ({ agreement, borrowerApp }) => {
  await waitForStoredSchedule(borrowerApp)
  await borrowerApp.openMenuItem('Sign out')
  await borrowerApp.pressButton('Confirm')
  await borrowerApp.signIn('0772 654321')
  await expect.poll(() => borrowerApp.readStorage()).toContain('verify_identity')

  await borrowerApp.disconnectServer()
  await borrowerApp.restartApp()

  await expect(borrowerApp.findText('No financing yet')).toBeVisible()
  expect(await borrowerApp.readStorage()).not.toContain(agreement.reference)
})

test('pushes to a phone stop at sign-out', async ({ agreement, buyer, lender, borrowerApp }) => {
  const otherPhoneToken = `other-phone-${buyer.id}`
  await buyer.api.post('/devices', { push_token: otherPhoneToken, platform: 'android' })
  const revocation = borrowerApp.page.waitForResponse('**/auth/sign-out')
  await borrowerApp.openMenuItem('Sign out')
  await borrowerApp.pressButton('Confirm')
  await revocation

  await lender.agent.api.post(`/agreements/${agreement.id}/cancel`, { reason: 'Not wanted' })

  await expect.poll(() => listSentTexts(otherPhoneToken)).toHaveLength(1)
  expect(await borrowerApp.listPushes()).toEqual([])
})
