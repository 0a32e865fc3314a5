import { useState } from 'react'

import { useAccount } from '@/context/AccountContext'
import { useUpdateAccount } from '@/hooks/account'
import { LANGUAGE_OPTIONS, translate } from '@/lang/translate'
import DrawerItem from '@/navigation/DrawerItem'
import { showErrorToast } from '@/utils/toasts'

const LanguageMenu = () => {
  const { language } = useAccount()
  const updateAccount = useUpdateAccount()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <DrawerItem
        icon="language"
        label={translate('LANGUAGE')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        LANGUAGE_OPTIONS.map(({ value, label }) => (
          <DrawerItem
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
