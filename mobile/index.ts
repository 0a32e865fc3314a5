import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import App from '@/App'
import NativeDateTimePicker from '@/components/fields/NativeDateTimePicker'
import { API_URL, BUGSNAG_API_KEY, requireHttpsUrl } from '@/config/environment'
import { startCrashReporter } from '@/services/device/crashReporter'
import { nativeServices } from '@/services/device/nativeServices'
import { pushService } from '@/services/device/pushService'
import type { DeviceServices } from '@/types/deviceServices'

const services: DeviceServices = {
  ...nativeServices,
  DateTimePicker: NativeDateTimePicker,
  push: pushService,
  reportError: startCrashReporter(BUGSNAG_API_KEY),
}
const apiUrl = requireHttpsUrl(API_URL)

registerRootComponent(() => createElement(App, { apiUrl, services }))
