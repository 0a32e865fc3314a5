import { DefaultTheme, type Theme } from '@react-navigation/native'

import { colors } from '@/config/theme'

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
}
