import { DrawerActions } from '@react-navigation/native'
import type { NativeStackHeaderProps } from '@react-navigation/native-stack'
import { StyleSheet } from 'react-native'
import { Badge } from 'react-native-paper'

import IconButton from '@/components/buttons/IconButton'
import AppBar from '@/components/layout/AppBar'
import { colors, fonts, sizes, spacing } from '@/config/theme'
import { useAccount } from '@/context/AccountContext'
import { useUnreadCount } from '@/hooks/notifications'
import { translate } from '@/lang/translate'
import { listMenuScreens } from '@/navigation/screensByRole'

const MAX_BADGE_COUNT = 99

const ScreenHeader = ({ navigation, route, options }: NativeStackHeaderProps) => {
  const { role } = useAccount()
  const unreadCount = useUnreadCount()
  const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key)
  const isTopLevel = depth <= 1 && listMenuScreens(role).some(({ name }) => name === route.name)

  return (
    <AppBar
      title={options.title ?? ''}
      leading={
        isTopLevel ? (
          <IconButton
            icon="menu"
            color="onPrimary"
            label={translate('MENU')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton
            icon="arrow-back"
            color="onPrimary"
            label={translate('GO_BACK')}
            onPress={() => navigation.goBack()}
          />
        )
      }
      trailing={
        <>
          <IconButton
            icon="notifications"
            color="onPrimary"
            label={translate('NOTIFICATIONS_UNREAD', { unread: unreadCount })}
            onPress={() => navigation.navigate('Notifications')}
          >
            {unreadCount > 0 && (
              <Badge size={sizes.badge} style={styles.badge}>
                {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
              </Badge>
            )}
          </IconButton>
          {isTopLevel && (
            <IconButton
              icon="account-circle"
              color="onPrimary"
              label={translate('MY_ACCOUNT')}
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.none,
    backgroundColor: colors.link,
    color: colors.onPrimary,
    fontFamily: fonts.bold,
  },
})

export default ScreenHeader
