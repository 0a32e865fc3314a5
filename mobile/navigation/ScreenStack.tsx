import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Fragment } from 'react'

import { useAccount } from '@/context/AccountContext'
import { useLanguage } from '@/context/appState'
import { translate } from '@/lang/translate'
import ScreenHeader from '@/navigation/ScreenHeader'
import { SCREENS_BY_ROLE } from '@/navigation/screensByRole'
import type { Routes } from '@/types/navigation'

const { Navigator, Screen } = createNativeStackNavigator<Routes>()

const ScreenStack = () => {
  const { role } = useAccount()
  const language = useLanguage()
  return (
    <Navigator
      screenOptions={{ header: (props) => <ScreenHeader {...props} /> }}
      // The key redraws every screen in a new language, and keeps the navigation history.
      screenLayout={({ children }) => <Fragment key={language}>{children}</Fragment>}
    >
      {SCREENS_BY_ROLE[role].map(({ name, component, titleKey }) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={{ title: translate(titleKey) }}
        />
      ))}
    </Navigator>
  )
}

export default ScreenStack
