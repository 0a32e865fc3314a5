import { useState } from 'react'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import { formatStatus } from '@/components/base/StatusChip'
import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import MenuRow from '@/components/buttons/MenuRow'
import ChipGroup from '@/components/fields/ChipGroup'
import ToggleRow from '@/components/fields/ToggleRow'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useAccount } from '@/context/AccountContext'
import { useUpdateAccount } from '@/hooks/account'
import { useSignOutEverywhere } from '@/hooks/auth'
import { LANGUAGE_OPTIONS, translate } from '@/lang/translate'
import SignOutDialog from '@/screens/account/SignOutDialog'
import type { ScreenProps } from '@/types/navigation'
import { formatContact } from '@/utils/contacts'
import { showErrorToast } from '@/utils/toasts'

const AccountScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const account = useAccount()
  const updateAccount = useUpdateAccount()
  const signOutEverywhere = useSignOutEverywhere()
  const [isSigningOut, setIsSigningOut] = useState(false)
  const isBuyer = account.role === 'buyer'

  return (
    <ScreenContainer>
      <Card title={translate('PROFILE')}>
        <MenuRow
          icon="person"
          label={translate('NAME_AND_DISTRICT')}
          detail={
            [account.full_name, account.district].filter(Boolean).join(', ') ||
            translate('NOT_ADDED')
          }
          onPress={() => navigation.navigate('EditProfile')}
        />
        <MenuRow
          icon="phone"
          label={translate('PHONE_NUMBER')}
          detail={formatContact(account.phone ?? translate('NOT_ADDED'))}
          onPress={() => navigation.navigate('ChangeContact', { field: 'phone' })}
        />
        <MenuRow
          icon="email"
          label={translate('EMAIL_ADDRESS')}
          detail={account.email ?? translate('NOT_ADDED')}
          onPress={() => navigation.navigate('ChangeContact', { field: 'email' })}
        />
        {isBuyer && (
          <>
            <MenuRow
              icon="badge"
              label={translate('IDENTITY')}
              detail={formatStatus(account.kyc_status)}
              onPress={() => navigation.navigate('Kyc')}
            />
            <MenuRow
              icon="receipt-long"
              label={translate('TRANSACTIONS')}
              onPress={() => navigation.navigate('Transactions')}
            />
          </>
        )}
      </Card>

      <Card title={translate('LANGUAGE')}>
        <ChipGroup
          options={LANGUAGE_OPTIONS}
          value={account.language}
          onChange={(language) => void updateAccount({ language }).catch(showErrorToast)}
        />
      </Card>

      <Card title={translate('NOTIFICATIONS')}>
        <ToggleRow
          label={translate('PUSH_UPDATES')}
          value={account.push_updates}
          onSave={(push_updates) => updateAccount({ push_updates })}
        />
        {isBuyer && (
          <ToggleRow
            label={translate('PUSH_REMINDERS')}
            value={account.push_reminders}
            onSave={(push_reminders) => updateAccount({ push_reminders })}
          />
        )}
        {isBuyer && account.phone !== null && (
          <ToggleRow
            label={translate('SMS_REMINDERS')}
            value={account.sms_reminders}
            onSave={(sms_reminders) => updateAccount({ sms_reminders })}
          />
        )}
        <AppText variant="label">{translate('INBOX_KEEPS_ALL')}</AppText>
      </Card>

      <Card>
        <MenuRow
          icon="help-outline"
          label={translate('HELP')}
          onPress={() => navigation.navigate('Help')}
        />
        <MenuRow
          icon="lock-outline"
          label={translate('PRIVACY_NOTICE')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <MenuRow
          icon="folder-open"
          label={translate('MY_DATA')}
          detail={translate('MY_DATA_HINT')}
          onPress={() => navigation.navigate('PersonalData')}
        />
      </Card>

      <ActionButton
        variant="secondary"
        label={translate('SIGN_OUT')}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
      <ConfirmButton
        label={translate('SIGN_OUT_EVERYWHERE')}
        message={translate('SIGN_OUT_EVERYWHERE_TEXT')}
        onConfirm={signOutEverywhere}
      />
    </ScreenContainer>
  )
}

export default AccountScreen
