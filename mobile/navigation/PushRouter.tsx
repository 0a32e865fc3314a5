import { StackActions, useNavigation } from '@react-navigation/native'

import { usePushNotifications } from '@/hooks/push'

/** Opens the record of a tapped push. Mount it only when the navigator is ready. */
const PushRouter = () => {
  const navigation = useNavigation()
  usePushNotifications(({ name, params }) => navigation.dispatch(StackActions.push(name, params)))
  return null
}

export default PushRouter
