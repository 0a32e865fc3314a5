import { useState } from 'react'

import AppText from '@/components/base/AppText'
import Banner from '@/components/feedback/Banner'
import ChipGroup from '@/components/fields/ChipGroup'
import TextBox from '@/components/fields/TextBox'
import Dialog from '@/components/overlays/Dialog'
import { translate } from '@/lang/translate'
import { getErrorMessage } from '@/utils/errors'
import type { Option } from '@/utils/options'

const MAX_REASON_LENGTH = 500

export interface ConfirmDialogProps {
  title: string
  message: string
  /** When set, the user must type a reason, which `onConfirm` receives. */
  reasonLabel?: string
  reasonPresets?: Option[]
  onConfirm: (reason: string) => unknown
  onClose: () => void
}

/** Stays open with the error and the typed reason when `onConfirm` fails. */
const ConfirmDialog = ({
  title,
  message,
  reasonLabel,
  reasonPresets,
  onConfirm,
  onClose,
}: ConfirmDialogProps) => {
  const [reason, setReason] = useState('')
  const [isReasonMissing, setIsReasonMissing] = useState(false)
  const [errorMessage, setErrorMessage] = useState('')

  const handleConfirm = async () => {
    const isMissing = reasonLabel !== undefined && !reason.trim()
    setIsReasonMissing(isMissing)
    setErrorMessage('')
    if (isMissing) {
      return
    }
    try {
      await onConfirm(reason)
      onClose()
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
    }
  }

  return (
    <Dialog
      title={title}
      confirmLabel={translate('CONFIRM')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <Banner tone="danger" text={errorMessage} />
      <AppText>{message}</AppText>
      {reasonPresets && <ChipGroup options={reasonPresets} value={reason} onChange={setReason} />}
      {reasonLabel !== undefined && (
        <TextBox
          multiline
          label={reasonLabel}
          maxLength={MAX_REASON_LENGTH}
          value={reason}
          error={isReasonMissing ? translate('FIELD_REQUIRED') : undefined}
          onChangeText={setReason}
        />
      )}
    </Dialog>
  )
}

export default ConfirmDialog
