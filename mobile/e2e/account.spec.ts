import path from 'node:path'

import { expect, test } from '@/e2e/support/fixtures'
import { submitNationalId } from '@/e2e/support/flows'
import { BUYER_PHONE } from '@/e2e/support/records'
import { readSignInCode } from '@/e2e/support/server'

test('a PNG from the gallery is converted and accepted', async ({ openApp }) => {
  const app = await openApp(BUYER_PHONE)

  await submitNationalId(app, path.join(__dirname, '../assets/icon.png'))

  await expect(app.findText('We are checking your document')).toBeVisible()
})

test('an e-mail address is added with the code sent to it', async ({ openApp }) => {
  const app = await openApp(BUYER_PHONE)
  await app.pressButton('My account')
  await app.pressButton(/^E-mail address/)

  await app.fillFields({ 'New e-mail address': ' Buyer@Example.com' })
  await app.pressButton('Send code')
  await app.findField('6-digit code').waitFor()
  await app.fillFields({ '6-digit code': await readSignInCode('buyer@example.com') })

  await expect(app.findButton(/^E-mail address buyer@example.com/)).toBeVisible()
})

test("the chosen language applies to the server's messages", async ({ borrowerApp }) => {
  await borrowerApp.pressButton('My account')
  await borrowerApp.chooseOption('Kiswahili')
  await expect(borrowerApp.findButton('Menyu')).toBeVisible()
  await borrowerApp.restartApp()

  await borrowerApp.pressButton(/^Lipa UGX\s1,000,000/)
  await borrowerApp.fillFields({ Kiasi: '500' })
  await borrowerApp.pressButton('Endelea')
  await borrowerApp.pressButton('Thibitisha')

  await expect(borrowerApp.findText('Weka angalau UGX 1,000.')).toBeVisible()
})

test('a deletion request can be withdrawn', async ({ openApp }) => {
  const app = await openApp(BUYER_PHONE)
  await app.pressButton('My account')
  await app.pressButton(/^My data/)
  await app.pressAndConfirm('Request data deletion')
  await expect(app.findText('Your request is recorded')).toBeVisible()

  await app.pressButton('Withdraw my request')

  await expect(app.findButton('Request data deletion')).toBeVisible()
})
