import { useState } from 'react'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import ButtonRow from '@/components/buttons/ButtonRow'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import UploadProgress from '@/components/feedback/UploadProgress'
import PhotoSourceButtons from '@/components/fields/PhotoSourceButtons'
import VehicleImage from '@/components/marketplace/VehicleImage'
import { useRemovePhoto, useSetCoverPhoto, useUploadPhoto } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'
import type { VehicleDetail } from '@/types/api.generated'

interface ListingPhotosProps {
  vehicle: VehicleDetail
}

const ListingPhotos = ({ vehicle }: ListingPhotosProps) => {
  // Null while no upload is running.
  const [progress, setProgress] = useState<number | null>(null)
  // A picked photo is kept until it has uploaded, so that a failure can be retried.
  const [unsentUri, setUnsentUri] = useState('')
  const uploadPhoto = useUploadPhoto(vehicle.id, setProgress)
  const removePhoto = useRemovePhoto(vehicle.id)
  const setCoverPhoto = useSetCoverPhoto(vehicle.id)

  const sendPhoto = async (uri: string) => {
    setUnsentUri(uri)
    setProgress(0)
    await uploadPhoto(uri).finally(() => setProgress(null))
    setUnsentUri('')
  }

  return (
    <Card title={translate('PHOTOS')}>
      {vehicle.photos.length === 0 && (
        <AppText color="secondaryText">{translate('NO_PHOTOS_TEXT')}</AppText>
      )}
      <PhotoSourceButtons onPick={sendPhoto} />
      {progress !== null && <UploadProgress fraction={progress} />}
      {progress === null && unsentUri !== '' && (
        <ActionButton
          needsNetwork
          variant="link"
          icon="refresh"
          label={translate('RETRY_UPLOAD')}
          onPress={() => sendPhoto(unsentUri)}
        />
      )}
      {vehicle.photos.map((photo, index) => (
        <Stack key={photo.id} gap="none">
          <VehicleImage url={photo.thumbnail_url} />
          <ButtonRow>
            {index === 0 ? (
              <AppText color="secondaryText" align="center">
                {translate('COVER_PHOTO')}
              </AppText>
            ) : (
              <ActionButton
                needsNetwork
                variant="link"
                label={translate('USE_AS_COVER')}
                onPress={() => setCoverPhoto(photo.id)}
              />
            )}
            <ConfirmButton
              label={translate('REMOVE')}
              message={translate('REMOVE_PHOTO_TEXT')}
              onConfirm={() => removePhoto(photo.id)}
            />
          </ButtonRow>
        </Stack>
      ))}
    </Card>
  )
}

export default ListingPhotos
