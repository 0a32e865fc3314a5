import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import AppText from '@/components/base/AppText'
import ActionButton, { type ActionButtonProps } from '@/components/buttons/ActionButton'
import Dialog from '@/components/overlays/Dialog'
import { useAccount } from '@/context/AccountContext'
import { toKeySuffix, translate } from '@/lang/translate'
import type { Navigation } from '@/types/navigation'

/** Runs `onPress` only for a buyer whose identity is approved. Anyone else is led to KYC. */
const KycGateButton = ({ onPress, ...buttonProps }: ActionButtonProps) => {
  const navigation = useNavigation<Navigation>()
  const status = useAccount().kyc_status
  const [isPrompting, setIsPrompting] = useState(false)

  if (status === 'approved') {
    return <ActionButton needsNetwork onPress={onPress} {...buttonProps} />
  }
  const openKyc = () => {
    setIsPrompting(false)
    navigation.navigate('Kyc')
  }
  return (
    <>
      <ActionButton onPress={() => setIsPrompting(true)} {...buttonProps} />
      {isPrompting && (
        <Dialog
          title={translate(`KYC_${toKeySuffix(status)}_TITLE`)}
          confirmLabel={translate('CONTINUE')}
          onConfirm={openKyc}
          onClose={() => setIsPrompting(false)}
        >
          <AppText>{translate('KYC_REQUIRED_TEXT')}</AppText>
        </Dialog>
      )}
    </>
  )
}

export default KycGateButton
