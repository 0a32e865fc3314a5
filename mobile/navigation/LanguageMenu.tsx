import { useState } from 'react'

import { useAccount } from '@/context/AccountContext'
import { useUpdateAccount } from '@/hooks/account'
import { LANGUAGE_OPTIONS, translate } from '@/lang/translate'
import DrawerLink from '@/navigation/DrawerLink'
import { showErrorToast } from '@/utils/toasts'

const LanguageMenu = () => {
  const { language } = useAccount()
  const updateAccount = useUpdateAccount()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <DrawerLink
        icon="language"
        label={translate('LANGUAGE')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        LANGUAGE_OPTIONS.map(({ value, label }) => (
          <DrawerLink
            key={value}
            icon={value === language ? 'radio-button-checked' : 'radio-button-unchecked'}
            label={label}
            isActive={value === language}
            onPress={() => void updateAccount({ language: value }).catch(showErrorToast)}
          />
        ))}
    </>
  )
}

export default LanguageMenu
