import { useState } from 'react'

import ActionButton, { type ActionButtonProps } from '@/components/buttons/ActionButton'
import ConfirmDialog, { type ConfirmDialogProps } from '@/components/overlays/ConfirmDialog'

type ConfirmButtonProps = Omit<ActionButtonProps, 'onPress'> &
  Omit<ConfirmDialogProps, 'title' | 'onClose'>

/** A button whose action runs only after a confirmation. */
const ConfirmButton = ({
  label,
  icon,
  variant = 'danger',
  needsNetwork = true,
  ...dialogProps
}: ConfirmButtonProps) => {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ActionButton
        label={label}
        icon={icon}
        variant={variant}
        needsNetwork={needsNetwork}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ConfirmDialog title={label} onClose={() => setIsOpen(false)} {...dialogProps} />}
    </>
  )
}

export default ConfirmButton
