import AppText from '@/components/base/AppText'
import ProgressBar from '@/components/base/ProgressBar'
import Stack from '@/components/base/Stack'
import { translate } from '@/lang/translate'

interface UploadProgressProps {
  fraction: number
}

const UploadProgress = ({ fraction }: UploadProgressProps) => {
  const label = translate('UPLOADING', { percentage: Math.round(fraction * 100) })
  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} value={fraction} total={1} />
    </Stack>
  )
}

export default UploadProgress
