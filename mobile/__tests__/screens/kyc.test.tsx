import { fireEvent, screen } from '@testing-library/react-native'

import {
  chooseOption,
  fillField,
  findButton,
  pressButton,
  restartApp,
  startApp,
} from '@/__tests__/support/app'
import { buyerAccount, kycDocument } from '@/dev/fixtures/accounts'

const newBuyer = { ...buyerAccount, kyc_status: 'none' } as const

const openKycForm = async () => {
  const app = await startApp({ account: newBuyer, agreements: [] })
  await pressButton('Verify now')
  await fillField('Document number', 'CM90012345ABCD')
  return app
}

const pressSourceButton = (name: 'Camera' | 'Gallery', fieldIndex: number) =>
  fireEvent.press(screen.getAllByRole('button', { name })[fieldIndex]!)

const takeBothPhotos = async () => {
  await pressSourceButton('Camera', 0)
  await pressSourceButton('Camera', 1)
  await screen.findByLabelText('Back side')
}

test('the privacy notice comes before the form', async () => {
  await startApp({ account: { ...newBuyer, privacy_consent_at: null }, agreements: [] })

  await pressButton('Verify now')

  expect(await findButton('Agree and continue')).toBeVisible()
  expect(screen.queryByLabelText('Document number')).toBeNull()
})

test('a passport needs only its photo page', async () => {
  await openKycForm()

  await chooseOption('Passport')
  await pressSourceButton('Gallery', 0)
  await screen.findByLabelText('Photo page')
  await pressButton('Submit for review')

  expect(await screen.findByText('We are checking your document')).toBeVisible()
})

test('a denied camera offers Settings', async () => {
  const { services } = await openKycForm()
  services.photos.pickPhoto.mockResolvedValueOnce({ status: 'denied' })

  await pressSourceButton('Camera', 0)
  await pressButton(/not allowed to use the camera/)

  expect(services.openSettings).toHaveBeenCalled()
})

test('the gallery still works after the camera is denied', async () => {
  const { services } = await openKycForm()
  services.photos.pickPhoto.mockResolvedValueOnce({ status: 'denied' })

  await pressSourceButton('Camera', 0)
  await pressSourceButton('Gallery', 0)

  expect(await screen.findByLabelText('Front side')).toBeVisible()
})

test('a failed upload is retried without filling in the form again', async () => {
  const { server } = await openKycForm()
  await takeBothPhotos()
  server.timeOutNext('POST /kyc/documents')

  await pressButton('Submit for review')
  await pressButton('Try again')

  expect(await screen.findByText('We are checking your document')).toBeVisible()
})

test('both photos are deleted from the phone after the upload', async () => {
  const { services } = await openKycForm()
  await takeBothPhotos()

  await pressButton('Submit for review')
  await screen.findByText('We are checking your document')

  expect(services.photos.deletePhoto.mock.calls).toEqual([
    ['file:///photo-1.jpg'],
    ['file:///photo-2.jpg'],
  ])
})

test('the type, number and front image return after a restart', async () => {
  const { services } = await openKycForm()
  await chooseOption('Driving licence')
  await pressSourceButton('Camera', 0)
  await screen.findByLabelText('Front side')

  await restartApp(services)
  await pressButton('Verify now')

  expect(await screen.findByDisplayValue('CM90012345ABCD')).toBeVisible()
  expect(screen.getByRole('radio', { name: 'Driving licence' })).toBeChecked()
  expect(screen.getByLabelText('Front side')).toBeVisible()
})

test('a photo taken while Android had ended the app goes to its side', async () => {
  const { services } = await openKycForm()
  services.photos.pickPhoto.mockReturnValueOnce(new Promise(() => undefined))
  await pressSourceButton('Camera', 1)
  services.photos.recoverPhoto.mockResolvedValueOnce({ status: 'picked', uri: 'file:///back.jpg' })

  await restartApp(services)
  await pressButton('Verify now')

  expect(await screen.findByLabelText('Back side')).toBeVisible()
  expect(screen.queryByLabelText('Front side')).toBeNull()
})

test('a rejected document shows its reason above a new form', async () => {
  await startApp({
    account: { ...buyerAccount, kyc_status: 'rejected' },
    documents: [{ ...kycDocument, status: 'rejected', rejection_reason: 'The photo is blurred.' }],
  })

  await pressButton(/Your document was rejected/)

  expect(await screen.findByText('The photo is blurred.')).toBeVisible()
  expect(await findButton('Submit for review')).toBeEnabled()
})
