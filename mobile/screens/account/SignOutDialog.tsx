import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useSignOut } from '@/hooks/auth'
import { translate } from '@/lang/translate'

interface SignOutDialogProps {
  onClose: () => void
}

const SignOutDialog = ({ onClose }: SignOutDialogProps) => (
  <ConfirmDialog
    title={translate('SIGN_OUT')}
    message={translate('SIGN_OUT_TEXT')}
    onConfirm={useSignOut()}
    onClose={onClose}
  />
)

export default SignOutDialog
