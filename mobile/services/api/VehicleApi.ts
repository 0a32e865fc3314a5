import { callApi, uploadForm, type ProgressListener } from '@/services/apiClient'
import type { SaveVehicleRequest } from '@/types/api.generated'
import type { QueryOf } from '@/types/operations'

export const listVehicles = (query: QueryOf<'/vehicles'>) => callApi('get', '/vehicles', { query })

export const listListings = (query: QueryOf<'/listings'>) => callApi('get', '/listings', { query })

export const getVehicle = (id: string) => callApi('get', '/vehicles/{id}', { path: { id } })

export const createVehicle = (body: SaveVehicleRequest) => callApi('post', '/vehicles', { body })

export const updateVehicle = (id: string, body: SaveVehicleRequest) =>
  callApi('patch', '/vehicles/{id}', { path: { id }, body })

export const deleteVehicle = (id: string) => callApi('delete', '/vehicles/{id}', { path: { id } })

export const uploadPhoto = (id: string, photo: Blob, onProgress: ProgressListener) =>
  uploadForm('/vehicles/{id}/photos', { path: { id }, body: { photo } }, onProgress)

export const removePhoto = (id: string, photoId: string) =>
  callApi('delete', '/vehicles/{id}/photos/{photo_id}', { path: { id, photo_id: photoId } })

export const setCoverPhoto = (id: string, photoId: string) =>
  callApi('post', '/vehicles/{id}/photos/{photo_id}/cover', { path: { id, photo_id: photoId } })
