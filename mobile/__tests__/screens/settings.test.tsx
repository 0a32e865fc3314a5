import { screen } from '@testing-library/react-native'

import {
  chooseOption,
  fillField,
  openMenuItem,
  pressButton,
  startApp,
} from '@/__tests__/support/app'

test('the district picker finds another spelling', async () => {
  await startApp()
  await pressButton('My account')
  await pressButton(/Name and district/)

  await pressButton('District: Choose')
  await fillField('Search', 'luweero')
  await chooseOption(/^Luwe+ro$/)
  await pressButton('Save')

  expect(await screen.findByText(/^Test Buyer, Luwe+ro$/)).toBeVisible()
})

test('choosing a language redraws the open screen', async () => {
  await startApp()
  await pressButton('My account')

  await chooseOption('Luganda')

  expect(await screen.findByText('Imeyiro')).toBeVisible()
})

test('the FAQ is readable offline', async () => {
  const { server } = await startApp()
  server.isReachable = false

  await openMenuItem('Help')
  await pressButton('How is interest calculated?')

  expect(screen.getByText(/^On the reducing balance/)).toBeVisible()
})
