import { createContext, use } from 'react'

import type { DeviceServices } from '@/types/deviceServices'

export const DeviceContext = createContext<DeviceServices | null>(null)

export const useDeviceServices = (): DeviceServices => {
  const services = use(DeviceContext)
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceContext provider')
  }
  return services
}
