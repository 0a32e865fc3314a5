import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular'
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useLayoutEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import ErrorBoundary from '@/components/feedback/ErrorBoundary'
import ToastHost from '@/components/feedback/ToastHost'
import { DeviceContext } from '@/context/DeviceContext'
import QueryProvider from '@/context/QueryProvider'
import { SessionProvider } from '@/context/SessionContext'
import { activateLanguage, getDeviceLanguage } from '@/lang/translate'
import RootNavigator from '@/navigation/RootNavigator'
import { monitorConnectivity } from '@/services/connectivity'
import { setApiUrl } from '@/services/httpClient'
import type { DeviceServices } from '@/types/deviceServices'

interface AppProps {
  apiUrl: string
  services: DeviceServices
}

const App = ({ apiUrl, services }: AppProps) => {
  const [areFontsLoaded, fontError] = useFonts({
    Roboto_400Regular,
    Roboto_700Bold,
    ...MaterialIcons.font,
  })

  // A layout effect runs before the children's effects, which send the first requests.
  useLayoutEffect(() => {
    setApiUrl(apiUrl)
    activateLanguage(getDeviceLanguage())
    return monitorConnectivity()
  }, [apiUrl])

  if (!areFontsLoaded && !fontError) {
    return null
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={services}>
            <StatusBar style="light" />
            <ErrorBoundary onError={services.reportError}>
              <SessionProvider>
                <QueryProvider>
                  <RootNavigator />
                </QueryProvider>
              </SessionProvider>
            </ErrorBoundary>
            <ToastHost />
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default App
