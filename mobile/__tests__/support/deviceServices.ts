import { createFakePush } from '@/dev/fakePush'
import type { DeviceServices, PhotoResult, PhotoSource } from '@/types/deviceServices'

export const createDeviceServices = (pushToken: string | null = 'push-token') => {
  const secrets = new Map<string, string>()
  let photoCount = 0
  return {
    secureStorage: {
      getItem: (key: string) => Promise.resolve(secrets.get(key) ?? null),
      setItem: (key: string, value: string) => Promise.resolve(void secrets.set(key, value)),
      removeItem: (key: string) => Promise.resolve(void secrets.delete(key)),
    },
    push: createFakePush(pushToken),
    photos: {
      pickPhoto: jest.fn<Promise<PhotoResult>, [PhotoSource]>(() =>
        Promise.resolve({ status: 'picked', uri: `file:///photo-${++photoCount}.jpg` }),
      ),
      recoverPhoto: jest.fn<Promise<PhotoResult>, []>(() =>
        Promise.resolve({ status: 'cancelled' }),
      ),
      hasPhoto: () => Promise.resolve(true),
      deletePhoto: jest.fn(),
      createFilePart: (uri: string) => Promise.resolve(new Blob([uri])),
    },
    DateTimePicker: () => null,
    shareFile: jest.fn(),
    deleteSharedFiles: jest.fn(),
    openUrl: jest.fn(),
    openSettings: jest.fn(),
    reportError: jest.fn(),
  } satisfies DeviceServices
}
