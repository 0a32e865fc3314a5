import { useState } from 'react'

import ActionButton from '@/components/buttons/ActionButton'
import Banner from '@/components/feedback/Banner'
import RecordList from '@/components/layout/RecordList'
import { useDeviceServices } from '@/context/DeviceContext'
import { useOwnAgreements } from '@/hooks/agreements'
import { usePushToken } from '@/hooks/push'
import { useReminders } from '@/hooks/reminders'
import { translate } from '@/lang/translate'
import AgreementChips from '@/screens/financing/AgreementChips'
import ReminderCard from '@/screens/financing/ReminderCard'
import type { ScreenProps } from '@/types/navigation'

const RemindersScreen = ({ navigation, route }: ScreenProps<'Reminders'>) => {
  const { openSettings } = useDeviceServices()
  const [agreementId, setAgreementId] = useState(route.params?.agreementId)
  const isPushDenied = usePushToken() === null
  const payableAgreement = useOwnAgreements().data?.find(
    ({ id, outstanding_ugx }) => outstanding_ugx > 0 && id === (agreementId ?? id),
  )

  return (
    <RecordList
      query={useReminders(agreementId)}
      ItemComponent={ReminderCard}
      header={
        <>
          {isPushDenied && (
            <Banner
              tone="warning"
              title={translate('PUSH_DENIED')}
              text={translate('PUSH_DENIED_TEXT')}
              onPress={() => void openSettings()}
            />
          )}
          <AgreementChips value={agreementId} onChange={setAgreementId} />
        </>
      }
      emptyState={{
        icon: 'alarm',
        title: translate('NO_REMINDERS'),
        text: translate(payableAgreement ? 'NO_REMINDERS_TEXT' : 'REMINDERS_NEED_AGREEMENT'),
      }}
      footer={
        payableAgreement && (
          <ActionButton
            needsNetwork
            label={translate('ADD_REMINDER')}
            onPress={() =>
              navigation.navigate('ReminderForm', { agreementId: payableAgreement.id })
            }
          />
        )
      }
    />
  )
}

export default RemindersScreen
