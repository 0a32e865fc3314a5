import { useState } from 'react'

import Stack from '@/components/base/Stack'
import ActionButton from '@/components/buttons/ActionButton'
import ButtonRow from '@/components/buttons/ButtonRow'
import Banner from '@/components/feedback/Banner'
import { useDeviceServices } from '@/context/DeviceContext'
import { toKeySuffix, translate } from '@/lang/translate'
import type { PhotoSource } from '@/types/deviceServices'

interface PhotoSourceButtonsProps {
  onBeforePick?: () => Promise<void>
  onPick: (uri: string) => unknown
}

const PhotoSourceButtons = ({ onBeforePick, onPick }: PhotoSourceButtonsProps) => {
  const { photos, openSettings } = useDeviceServices()
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null)

  const pickPhoto = async (source: PhotoSource) => {
    await onBeforePick?.()
    const result = await photos.pickPhoto(source)
    setDeniedSource(result.status === 'denied' ? source : null)
    if (result.status === 'picked') {
      await onPick(result.uri)
    }
  }

  return (
    <Stack>
      {deniedSource && (
        <Banner
          tone="warning"
          title={translate('OPEN_SETTINGS')}
          text={translate(`${toKeySuffix(deniedSource)}_DENIED`)}
          onPress={() => void openSettings()}
        />
      )}
      <ButtonRow>
        <ActionButton
          variant="secondary"
          icon="photo-camera"
          label={translate('CAMERA')}
          onPress={() => pickPhoto('camera')}
        />
        <ActionButton
          variant="secondary"
          icon="photo-library"
          label={translate('GALLERY')}
          onPress={() => pickPhoto('gallery')}
        />
      </ButtonRow>
    </Stack>
  )
}

export default PhotoSourceButtons
