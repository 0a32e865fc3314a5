import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { navigationTheme } from '@/navigation/navigationTheme'
import WelcomeScreen from '@/screens/auth/WelcomeScreen'
import VerifyCodeScreen from '@/screens/auth/VerifyCodeScreen'
import type { Routes } from '@/types/navigation'

const { Navigator, Screen } = createNativeStackNavigator<Routes>()

const SignedOutNavigator = () => (
  <NavigationContainer theme={navigationTheme}>
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name="SignIn" component={WelcomeScreen} />
      <Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Navigator>
  </NavigationContainer>
)

export default SignedOutNavigator
