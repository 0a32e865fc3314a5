import type { ReactNode } from 'react'

import AppText from '@/components/base/AppText'
import Stack from '@/components/base/Stack'

interface FieldFrameProps {
  label?: string
  hint?: string
  error?: string
  children: ReactNode
}

const FieldFrame = ({ label, hint, error, children }: FieldFrameProps) => (
  <Stack gap="xs">
    {label !== undefined && <AppText variant="strong">{label}</AppText>}
    {children}
    {error !== undefined && (
      <AppText variant="label" color="danger" role="alert" aria-live="polite">
        {error}
      </AppText>
    )}
    {hint !== undefined && error === undefined && <AppText variant="label">{hint}</AppText>}
  </Stack>
)

export default FieldFrame
