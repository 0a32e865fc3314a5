import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { photoService } from '@/services/device/photoService'

const mockDeletedUris: string[] = []

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ exists: true, delete: () => mockDeletedUris.push(uri) })),
}))

const picker = jest.mocked(ImagePicker)
const saveAsync = jest.fn(() => ({ uri: 'file:///compressed.jpg' }))
const resize = jest.fn()

const buildResult = (width: number, height: number): ImagePicker.ImagePickerResult => ({
  canceled: false,
  assets: [{ uri: 'file:///id.jpg', mimeType: 'image/jpeg', width, height }],
})

const pickFromGallery = (width: number, height: number) => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult(width, height))
  return photoService.pickPhoto('gallery')
}

beforeEach(() => {
  mockDeletedUris.length = 0
  const image = { saveAsync, release() {} }
  const context = { resize, renderAsync: () => image, release() {} }
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never)
})

test('a small file labelled JPEG is still converted', async () => {
  const result = await pickFromGallery(800, 600)

  expect(result).toEqual({ status: 'picked', uri: 'file:///compressed.jpg' })
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }))
})

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('a %d x %d photo is resized to %j', async (width, height, expectedSize) => {
  await pickFromGallery(width, height)

  expect(resize).toHaveBeenCalledWith(expectedSize)
})

test("the picker's full-size copy is deleted", async () => {
  await pickFromGallery(800, 600)

  expect(mockDeletedUris).toEqual(['file:///id.jpg'])
})

test('a refused camera permission is reported as denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never)

  expect(await photoService.pickPhoto('camera')).toEqual({ status: 'denied' })
})

test("the picker's own permission error is reported as denied", async () => {
  picker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' })

  expect(await photoService.pickPhoto('gallery')).toEqual({ status: 'denied' })
})

test('a recovered photo is converted too', async () => {
  picker.getPendingResultAsync.mockResolvedValue(buildResult(800, 600))

  expect(await photoService.recoverPhoto()).toMatchObject({ uri: 'file:///compressed.jpg' })
})
