import { useSession } from '@/context/SessionContext'
import AccountLoader from '@/navigation/AccountLoader'
import SignedOutNavigator from '@/navigation/SignedOutNavigator'

const RootNavigator = () => (useSession().session ? <AccountLoader /> : <SignedOutNavigator />)

export default RootNavigator
