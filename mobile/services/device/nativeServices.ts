import { openSettings, openURL } from 'expo-linking'
import * as SecureStore from 'expo-secure-store'

import { photoService } from '@/services/device/photoService'
import { deleteSharedFiles, shareFile } from '@/services/device/shareFile'
import type { DeviceServices } from '@/types/deviceServices'

/** The services that also work in Expo Go, which has no push. */
export const nativeServices = {
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  photos: photoService,
  shareFile,
  deleteSharedFiles,
  openUrl: openURL,
  openSettings,
} satisfies Partial<DeviceServices>
