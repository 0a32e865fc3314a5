import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer'
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
} from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Divider from '@/components/base/Divider'
import Stack from '@/components/base/Stack'
import { spacing } from '@/config/theme'
import { useAccount } from '@/context/AccountContext'
import { useLanguage } from '@/context/appState'
import { translate } from '@/lang/translate'
import DrawerLink from '@/navigation/DrawerLink'
import LanguageMenu from '@/navigation/LanguageMenu'
import { listMenuScreens } from '@/navigation/screensByRole'
import SignOutDialog from '@/screens/account/SignOutDialog'
import type { RouteName } from '@/types/navigation'
import { formatPrimaryContact } from '@/utils/contacts'

const DrawerMenu = ({ navigation, state }: DrawerContentComponentProps) => {
  const rootNavigation = useNavigation()
  const [isSigningOut, setIsSigningOut] = useState(false)
  const account = useAccount()
  const language = useLanguage()
  const isClosed = useDrawerStatus() === 'closed'
  const activeName = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? 'Home'

  // Home stays underneath, so Android's back button returns there.
  const openScreen = (name: RouteName) => {
    rootNavigation.dispatch(StackActions.popTo('Home'))
    rootNavigation.dispatch(CommonActions.navigate(name))
    navigation.closeDrawer()
  }

  return (
    <DrawerContentScrollView
      key={language}
      aria-hidden={isClosed}
      contentContainerStyle={styles.content}
    >
      <Stack gap="none" style={styles.identity}>
        <AppText variant="amount" color="primary">
          {translate('APP_NAME')}
        </AppText>
        <AppText variant="label" numberOfLines={2}>
          {account.full_name || formatPrimaryContact(account)}
        </AppText>
      </Stack>
      <Stack gap="none" role="menu" style={styles.items}>
        {listMenuScreens(account.role).map(({ name, titleKey, menuIcon }) => (
          <DrawerLink
            key={name}
            icon={menuIcon}
            label={translate(titleKey)}
            isActive={name === activeName}
            onPress={() => openScreen(name)}
          />
        ))}
      </Stack>
      <Divider />
      <LanguageMenu />
      <DrawerLink
        icon="logout"
        label={translate('SIGN_OUT')}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </DrawerContentScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xs },
  identity: { padding: spacing.sm },
  items: { flexGrow: 1 },
})

export default DrawerMenu
