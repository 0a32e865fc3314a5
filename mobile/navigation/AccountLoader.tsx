import { useLayoutEffect } from 'react'

import QueryFallback from '@/components/feedback/QueryFallback'
import AppBar from '@/components/layout/AppBar'
import { AccountContext } from '@/context/AccountContext'
import { useAccountQuery } from '@/hooks/account'
import { activateLanguage, translate } from '@/lang/translate'
import SignedInNavigator from '@/navigation/SignedInNavigator'

/** Provides the account, which comes from the stored cache when there is no network. */
const AccountLoader = () => {
  const query = useAccountQuery()
  const account = query.data

  useLayoutEffect(() => {
    if (account) {
      activateLanguage(account.language)
    }
  }, [account])

  if (!account) {
    return (
      <>
        <AppBar title={translate('APP_NAME')} />
        <QueryFallback query={query} />
      </>
    )
  }
  return (
    <AccountContext value={account}>
      <SignedInNavigator key={account.role} />
    </AccountContext>
  )
}

export default AccountLoader
