import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import ActionButton from '@/components/buttons/ActionButton'
import ButtonRow from '@/components/buttons/ButtonRow'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import ToggleRow from '@/components/fields/ToggleRow'
import type { ItemProps } from '@/components/layout/RecordList'
import { useDeleteReminder, useSaveReminder } from '@/hooks/reminders'
import { translate } from '@/lang/translate'
import type { Reminder } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatDaysBefore } from '@/utils/dates'

const ReminderCard = ({ item: reminder }: ItemProps<Reminder>) => {
  const navigation = useNavigation<Navigation>()
  const saveReminder = useSaveReminder(reminder.id)
  const deleteReminder = useDeleteReminder()

  return (
    <Card title={`${formatDaysBefore(reminder.days_before)}, ${reminder.time_of_day}`}>
      <ToggleRow
        label={reminder.vehicle_name}
        value={reminder.enabled}
        onSave={(enabled) => saveReminder({ ...reminder, enabled })}
      />
      <ButtonRow>
        <ActionButton
          needsNetwork
          variant="link"
          icon="edit"
          label={translate('EDIT')}
          onPress={() =>
            navigation.navigate('ReminderForm', { agreementId: reminder.agreement_id, reminder })
          }
        />
        <ConfirmButton
          icon="delete-outline"
          label={translate('DELETE')}
          message={translate('DELETE_REMINDER_TEXT')}
          onConfirm={() => deleteReminder(reminder.id)}
        />
      </ButtonRow>
    </Card>
  )
}

export default ReminderCard
