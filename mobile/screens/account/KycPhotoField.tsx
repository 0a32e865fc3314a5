import { Image } from 'expo-image'
import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import FieldFrame from '@/components/fields/FieldFrame'
import PhotoSourceButtons from '@/components/fields/PhotoSourceButtons'
import { colors, radii, sizes } from '@/config/theme'
import { useDeviceServices } from '@/context/DeviceContext'
import type { ApiForm } from '@/forms/useApiForm'
import { translate } from '@/lang/translate'
import type { DocumentSide, KycDraft } from '@/types/kycDraft'

interface KycPhotoFieldProps {
  form: ApiForm<KycDraft, KycDraft>
  side: DocumentSide
  label: string
  /** Stores the form, before the camera opens and after it returns. */
  onSave: (side: DocumentSide) => Promise<void>
}

const KycPhotoField = ({ form, side, label, onSave }: KycPhotoFieldProps) => {
  const { photos } = useDeviceServices()
  const { field, fieldState } = useController({ control: form.control, name: side })
  const { value: uri, onChange } = field

  const handlePick = (newUri: string) => {
    if (uri) {
      photos.deletePhoto(uri)
    }
    onChange(newUri)
    return onSave(side)
  }

  return (
    <FieldFrame
      label={label}
      hint={uri ? undefined : translate('DOCUMENT_PHOTO_HINT')}
      error={fieldState.error?.message}
    >
      {uri !== '' && (
        <Image
          accessible
          source={uri}
          alt={label}
          cachePolicy="none"
          contentFit="contain"
          style={styles.preview}
        />
      )}
      <PhotoSourceButtons onBeforePick={() => onSave(side)} onPick={handlePick} />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: sizes.photoAspectRatio,
    borderRadius: radii.control,
    backgroundColor: colors.placeholderFill,
  },
})

export default KycPhotoField
