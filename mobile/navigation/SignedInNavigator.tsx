import { createDrawerNavigator } from '@react-navigation/drawer'
import { NavigationContainer } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { radii, sizes } from '@/config/theme'
import { SocketContext } from '@/context/SocketContext'
import { useLiveUpdates } from '@/hooks/useLiveUpdates'
import { useOfflineCopy } from '@/hooks/useOfflineCopy'
import { translate } from '@/lang/translate'
import { linking, type DrawerRoutes } from '@/navigation/deepLinks'
import DrawerMenu from '@/navigation/DrawerMenu'
import { navigationTheme } from '@/navigation/navigationTheme'
import PushRouter from '@/navigation/PushRouter'
import ScreenStack from '@/navigation/ScreenStack'

const Drawer = createDrawerNavigator<DrawerRoutes>()

/** The drawer holds one stack, so screens that the user has left do not stay in memory. */
const SignedInNavigator = () => {
  const isSocketOpen = useLiveUpdates()
  const [isReady, setIsReady] = useState(false)
  useOfflineCopy()

  return (
    <SocketContext value={isSocketOpen}>
      <NavigationContainer
        theme={navigationTheme}
        linking={linking}
        onReady={() => setIsReady(true)}
      >
        {isReady && <PushRouter />}
        <Drawer.Navigator
          drawerContent={(props) => <DrawerMenu {...props} />}
          screenOptions={{
            headerShown: false,
            drawerType: 'front',
            drawerStyle: styles.drawer,
            // The left edge belongs to the system's back gesture.
            swipeEdgeWidth: 0,
            overlayAccessibilityLabel: translate('CLOSE'),
          }}
        >
          <Drawer.Screen name="Main" component={ScreenStack} />
        </Drawer.Navigator>
      </NavigationContainer>
    </SocketContext>
  )
}

const styles = StyleSheet.create({
  drawer: {
    width: sizes.drawer,
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
})

export default SignedInNavigator
