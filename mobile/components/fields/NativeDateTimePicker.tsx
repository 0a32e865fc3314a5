import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

import Dialog from '@/components/overlays/Dialog'
import { translate } from '@/lang/translate'
import type { DateTimePickerProps } from '@/types/deviceServices'
import { KAMPALA_TIME_ZONE } from '@/utils/dates'

/** Android has no combined picker, so `datetime` asks for the date and then for the time. */
const openAndroidDialogs = ({ mode, onConfirm, onCancel, ...dates }: DateTimePickerProps): void =>
  DateTimePickerAndroid.open({
    ...dates,
    mode: mode === 'time' ? 'time' : 'date',
    timeZoneName: KAMPALA_TIME_ZONE,
    onDismiss: onCancel,
    onValueChange: (_, value) =>
      mode === 'datetime'
        ? openAndroidDialogs({ mode: 'time', value, onConfirm, onCancel })
        : onConfirm(value),
  })

const NativeDateTimePicker = (props: DateTimePickerProps) => {
  const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props
  const [selectedDate, setSelectedDate] = useState(value)

  const openOnAndroid = useEffectEvent(() => openAndroidDialogs(props))
  useEffect(() => {
    if (Platform.OS === 'android') {
      openOnAndroid()
    }
  }, [])

  if (Platform.OS === 'android') {
    return null
  }
  return (
    <Dialog
      title={translate('KAMPALA_TIME')}
      confirmLabel={translate('DONE')}
      onConfirm={() => onConfirm(selectedDate)}
      onClose={onCancel}
    >
      <SystemPicker
        display="spinner"
        themeVariant="light"
        mode={mode}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={KAMPALA_TIME_ZONE}
        style={styles.picker}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } })

export default NativeDateTimePicker
