import AsyncStorage from '@react-native-async-storage/async-storage'
import { launchImageLibraryAsync } from 'expo-image-picker'

import BrowserDateTimePicker from '@/dev/BrowserDateTimePicker'
import { compressToJpeg } from '@/services/device/compressToJpeg'
import type { DeviceServices } from '@/types/deviceServices'

/** Stand-ins for the native modules that throw or draw nothing in a browser. */
export const browserServices = {
  secureStorage: AsyncStorage,
  DateTimePicker: BrowserDateTimePicker,

  photos: {
    pickPhoto: async () => {
      const asset = (await launchImageLibraryAsync()).assets?.[0]
      return asset
        ? { status: 'picked', uri: await compressToJpeg(asset) }
        : { status: 'cancelled' }
    },
    recoverPhoto: () => Promise.resolve({ status: 'cancelled' }),
    hasPhoto: (uri) =>
      fetch(uri).then(
        ({ ok }) => ok,
        () => false,
      ),
    deletePhoto: (uri) => URL.revokeObjectURL(uri),
    createFilePart: async (uri) => (await fetch(uri)).blob(),
  },

  shareFile: ({ name, mimeType, content }) => {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
    link.download = name
    link.click()
    return Promise.resolve()
  },
  deleteSharedFiles: () => undefined,
  openUrl: (url) => Promise.resolve(window.open(url)),
  openSettings: () => Promise.resolve(),
} satisfies Partial<DeviceServices>
