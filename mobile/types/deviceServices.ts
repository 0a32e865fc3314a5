import type { ComponentType } from 'react'

import type { DevicePlatform } from '@/types/api.generated'

export type Unsubscribe = () => void

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export interface PushPayload {
  notification_id: string
  kind: string
  target_id: string
}

export interface PushService {
  platform: DevicePlatform
  /** Resolves to the device token, or to null when permission is denied. */
  register: () => Promise<string | null>
  onReceive: (listener: (payload: PushPayload) => void) => Unsubscribe
  /** Also reports the push whose tap started the app. */
  onOpen: (listener: (payload: PushPayload) => void) => Unsubscribe
  onTokenChange: (listener: (token: string) => void) => Unsubscribe
}

export type PhotoSource = 'camera' | 'gallery'

export type PhotoResult = { status: 'picked'; uri: string } | { status: 'denied' | 'cancelled' }

export interface PhotoService {
  /** A picked photo is a temporary JPEG file, ready to upload. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>
  /** Returns the photo taken while Android had destroyed the app's activity, if any. */
  recoverPhoto: () => Promise<PhotoResult>
  hasPhoto: (uri: string) => Promise<boolean>
  deletePhoto: (uri: string) => void
  createFilePart: (uri: string) => Promise<Blob>
}

export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime'
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm: (value: Date) => void
  onCancel: () => void
}

export interface SharedFile {
  name: string
  mimeType: string
  content: ArrayBuffer
}

/** Everything that needs a phone. Each entry point hands its own set to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage
  push: PushService
  photos: PhotoService
  /** Opens when mounted, and shows Kampala time. */
  DateTimePicker: ComponentType<DateTimePickerProps>
  shareFile: (file: SharedFile) => Promise<void>
  deleteSharedFiles: () => void
  openUrl: (url: string) => Promise<unknown>
  openSettings: () => Promise<void>
  reportError: (error: Error) => void
}
