import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'

import { compressToJpeg } from '@/services/device/compressToJpeg'
import type { PhotoResult, PhotoService } from '@/types/deviceServices'

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 }

const deletePhoto = (uri: string): void => {
  const file = new File(uri)
  if (file.exists) {
    file.delete()
  }
}

const prepareForUpload = async (result: ImagePicker.ImagePickerResult): Promise<PhotoResult> => {
  const asset = result.assets?.[0]
  if (!asset) {
    return { status: 'cancelled' }
  }
  try {
    return { status: 'picked', uri: await compressToJpeg(asset) }
  } finally {
    // The picker's full-size copy in the app's cache, not the photo in the gallery.
    deletePhoto(asset.uri)
  }
}

export const photoService: PhotoService = {
  pickPhoto: async (source) => {
    // The system's gallery picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' }
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
    try {
      return await prepareForUpload(await launchPicker(PICKER_OPTIONS))
    } catch (error) {
      // Up to Android 9 the picker itself also asks for storage permission.
      if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') {
        return { status: 'denied' }
      }
      throw error
    }
  },

  recoverPhoto: async () => {
    const result = await ImagePicker.getPendingResultAsync()
    return result && 'assets' in result ? prepareForUpload(result) : { status: 'cancelled' }
  },

  hasPhoto: (uri) => Promise.resolve(new File(uri).exists),

  deletePhoto,

  // React Native's FormData takes this descriptor where the standard one takes a Blob.
  createFilePart: (uri) =>
    Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob),
}
