import { useQuery } from '@tanstack/react-query'

import { useDeviceServices } from '@/context/DeviceContext'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { useWrite } from '@/hooks/useWrite'
import * as VehicleApi from '@/services/api/VehicleApi'
import type { ProgressListener } from '@/services/apiClient'
import type { SaveVehicleRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export const useVehicles = (filters: QueryOf<'/vehicles'>) =>
  usePagedQuery(['vehicles', 'market'], VehicleApi.listVehicles, filters)

export const useListings = (filters: QueryOf<'/listings'>) =>
  usePagedQuery(['vehicles', 'listings'], VehicleApi.listListings, filters)

export const useVehicle = (id: string) =>
  useQuery({ queryKey: ['vehicles', id], queryFn: () => VehicleApi.getVehicle(id) })

/** Creates a vehicle when `id` is undefined. */
export const useSaveVehicle = (id?: string) =>
  useWrite(
    (body: SaveVehicleRequest) =>
      id ? VehicleApi.updateVehicle(id, body) : VehicleApi.createVehicle(body),
    ['vehicles'],
  )

export const useDeleteVehicle = (id: string) =>
  useWrite(() => VehicleApi.deleteVehicle(id), ['vehicles'])

export const useUploadPhoto = (id: string, onProgress: ProgressListener) => {
  const { photos } = useDeviceServices()
  return useWrite(
    async (uri: string) => {
      await VehicleApi.uploadPhoto(id, await photos.createFilePart(uri), onProgress)
      photos.deletePhoto(uri)
    },
    ['vehicles'],
  )
}

export const useRemovePhoto = (id: string) =>
  useWrite((photoId: string) => VehicleApi.removePhoto(id, photoId), ['vehicles'])

export const useSetCoverPhoto = (id: string) =>
  useWrite((photoId: string) => VehicleApi.setCoverPhoto(id, photoId), ['vehicles'])
