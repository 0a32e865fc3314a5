import AppText from '@/components/base/AppText'
import ChoiceField from '@/components/fields/ChoiceField'
import DateTimeField from '@/components/fields/DateTimeField'
import Form from '@/components/fields/Form'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { reminderSchema } from '@/forms/financingSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useAgreement } from '@/hooks/agreements'
import { useSaveReminder } from '@/hooks/reminders'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { formatDaysBefore, parseTimeOfDay } from '@/utils/dates'
import { buildOptions } from '@/utils/options'

const DAYS_BEFORE = [0, 1, 2, 3, 4, 5, 6, 7]

const ReminderFormScreen = ({ navigation, route }: ScreenProps<'ReminderForm'>) => {
  const { agreementId, reminder } = route.params
  const vehicleName = useAgreement(agreementId).data?.vehicle_name
  const saveReminder = useSaveReminder(reminder?.id)
  const form = useApiForm({
    schema: reminderSchema,
    defaultValues: {
      days_before: reminder?.days_before ?? 1,
      time_of_day: parseTimeOfDay(reminder?.time_of_day ?? '08:00'),
    },
    onSubmit: async (values) => {
      await saveReminder({ ...values, agreement_id: agreementId, enabled: true })
      navigation.goBack()
    },
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SAVE')}>
        <AppText variant="title">{vehicleName}</AppText>
        <ChoiceField
          form={form}
          name="days_before"
          label={translate('DAYS_BEFORE_DUE')}
          options={buildOptions(DAYS_BEFORE, formatDaysBefore)}
        />
        <DateTimeField
          form={form}
          name="time_of_day"
          mode="time"
          label={translate('TIME_OF_DAY')}
          hint={translate('KAMPALA_TIME')}
        />
      </Form>
    </ScreenContainer>
  )
}

export default ReminderFormScreen
