import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { createElement } from 'react'
import { Platform } from 'react-native'

import App from '@/App'
import NativeDateTimePicker from '@/components/fields/NativeDateTimePicker'
import { API_URL } from '@/config/environment'
import { browserServices } from '@/dev/browserServices'
import { createFakePush } from '@/dev/fakePush'
import { nativeServices } from '@/services/device/nativeServices'
import type { DeviceServices } from '@/types/deviceServices'

const API_PORT = 8000
const isBrowser = Platform.OS === 'web'

// The API runs on the machine that served this bundle, so a phone on the same Wi-Fi finds it.
const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0]
const apiUrl = API_URL || `http://${apiHost}:${API_PORT}`

const services: DeviceServices = {
  ...nativeServices,
  DateTimePicker: NativeDateTimePicker,
  push: createFakePush(`dev-${randomUUID()}`),
  reportError: console.error,
  ...(isBrowser && browserServices),
}

registerRootComponent(() => createElement(App, { apiUrl, services }))
