import { fireEvent, screen } from '@testing-library/react-native'

import { chooseOption, openMenuItem, pressButton, startApp } from '@/__tests__/support/app'
import { createDeviceServices } from '@/__tests__/support/deviceServices'

const addReminder = async () => {
  await startApp()
  await openMenuItem('Reminders')
  await pressButton('Add reminder')
  await pressButton('Save')
  await screen.findByText('1 day before, 08:00')
}

test('denied push permission shows a banner', async () => {
  await startApp({}, createDeviceServices(null))

  await openMenuItem('Reminders')

  expect(await screen.findByText('Notifications are turned off')).toBeVisible()
})

test('a reminder can be edited', async () => {
  await addReminder()

  await pressButton('Edit')
  await chooseOption('On the due date')
  await pressButton('Save')

  expect(await screen.findByText('On the due date, 08:00')).toBeVisible()
})

test('a reminder can be disabled', async () => {
  await addReminder()

  await fireEvent.press(screen.getByRole('switch', { checked: true }))

  expect(await screen.findByRole('switch', { checked: false })).toBeVisible()
})

test('a reminder can be deleted', async () => {
  await addReminder()

  await pressButton('Delete')
  await pressButton('Confirm')

  expect(await screen.findByText('No reminders')).toBeVisible()
})
