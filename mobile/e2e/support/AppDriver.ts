import { expect, type Locator, type Page } from '@playwright/test'

import { API_URL } from '@/e2e/support/environment'
import { PHOTO_PATH } from '@/e2e/support/records'
import { listSentTexts, readSignInCode } from '@/e2e/support/server'
import type { DeviceRequest } from '@/types/api.generated'

/** Operates one installation of the app, by the roles and labels that a user sees. */
export class AppDriver {
  private pushToken = ''

  constructor(readonly page: Page) {}

  /** Screens lower in the navigation stack stay in the document, hidden. */
  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true })
  }

  findButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  findField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true })
  }

  findFact(label: string, value: string): Locator {
    return this.page.getByLabel(`${label}: ${value}`, { exact: true }).filter({ visible: true })
  }

  findInstalments(): Locator {
    return this.page.getByRole('listitem')
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.findButton(name).click()
  }

  async pressAndConfirm(name: string): Promise<void> {
    await this.pressButton(name)
    await this.pressButton('Confirm')
    await expect(this.findButton('Confirm')).toBeHidden()
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.findField(label).fill(value)
    }
  }

  async chooseOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click()
  }

  async selectFromSheet(label: string, option: RegExp): Promise<void> {
    await this.pressButton(`${label}: Choose`)
    await this.chooseOption(option)
  }

  async openMenuItem(name: string): Promise<void> {
    await this.pressButton('Menu')
    await this.page.getByRole('menuitem', { name, exact: true }).click()
  }

  async openNotification(title: RegExp): Promise<void> {
    await this.pressButton(/^Notifications,/)
    await this.findButton(title).first().click()
  }

  async pickPhoto(fieldIndex: number, filePath = PHOTO_PATH): Promise<void> {
    const button = this.findButton('Gallery').nth(fieldIndex)
    const fileChooser = this.page.waitForEvent('filechooser')
    await button.click()
    await (await fileChooser).setFiles(filePath)
    await expect(button).toBeEnabled()
  }

  async signIn(contact: string): Promise<void> {
    await this.fillFields({ 'Phone number or e-mail': contact })
    await this.pressButton('Send code')
    await this.findField('6-digit code').waitFor()
    const registration = this.page.waitForResponse(`${API_URL}/devices`)
    await this.fillFields({ '6-digit code': await readSignInCode(contact) })
    this.pushToken = ((await (await registration).json()) as DeviceRequest).push_token
  }

  listPushes(): Promise<string[]> {
    return listSentTexts(this.pushToken)
  }

  async restartApp(): Promise<void> {
    await this.page.goto('/')
  }

  /** Keeps the phone's signal, and fails every request to the server. */
  async disconnectServer(): Promise<void> {
    await this.page.route(`${API_URL}/**`, (route) => route.abort())
  }

  async reconnectServer(): Promise<void> {
    await this.page.unrouteAll()
  }

  readStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage))
  }
}
