import { readFileSync } from 'node:fs'

import { API_URL } from '@/e2e/support/environment'
import { expect, test } from '@/e2e/support/fixtures'
import { startPayment } from '@/e2e/support/flows'
import { decideCharge } from '@/e2e/support/server'

test('a FinFlo payment reduces the balance', async ({ borrowerApp }) => {
  await decideCharge(await startPayment(borrowerApp, 'FinFlo', '6,000,000'), 'success')

  await expect(borrowerApp.findFact('Outstanding', 'UGX 6,000,000')).toBeVisible()
})

test('a pending payment is still shown after a restart', async ({ borrowerApp }) => {
  await startPayment(borrowerApp, 'Mobile Money', '1,000,000')

  await borrowerApp.restartApp()

  await expect(borrowerApp.findText('UGX 1,000,000 is still pending')).toBeVisible()
})

test('paying again after a lost response creates one payment', async ({ borrowerApp, buyer }) => {
  await borrowerApp.pressButton(/^Pay UGX/)
  await borrowerApp.page.route(`${API_URL}/payments`, async (route) => {
    await route.fetch()
    await route.abort()
  })
  await borrowerApp.pressAndConfirm('Continue')
  await expect(borrowerApp.findText('We cannot reach Yange')).toBeVisible()

  await borrowerApp.reconnectServer()
  await borrowerApp.pressAndConfirm('Continue')

  await expect(borrowerApp.findText('Payment pending')).toBeVisible()
  expect((await buyer.api.get('/payments')).data).toHaveProperty('results.length', 1)
})

test('recorded cash appears on the open Dashboard with no gesture', async ({
  agreement,
  lender,
  borrowerApp,
}) => {
  await lender.agent.api.post('/cash-receipts', {
    agreement_id: agreement.id,
    amount_ugx: 2_000_000,
    receipt_no: 'R-102',
  })

  await expect(borrowerApp.findFact('Outstanding', 'UGX 10,000,000')).toBeVisible()
})

test('a receipt is shared as a PDF', async ({ borrowerApp }) => {
  await decideCharge(await startPayment(borrowerApp, 'Mobile Money', '1,000,000'), 'success')

  const download = borrowerApp.page.waitForEvent('download')
  await borrowerApp.pressButton('Share receipt (PDF)')

  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^%PDF-/)
})
