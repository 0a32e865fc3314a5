import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import NativeDateTimePicker from '@/components/fields/NativeDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

const PICKED_DATE = new Date('2027-02-01T09:30+03:00')
const onConfirm = jest.fn()

const renderPicker = () =>
  render(
    <NativeDateTimePicker
      mode="datetime"
      value={new Date()}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  )

if (Platform.OS === 'android') {
  test('Android asks for the date and then for the time, in Kampala time', async () => {
    const openDialog = jest.mocked(DateTimePickerAndroid.open)
    openDialog.mockImplementation(({ onValueChange }) => onValueChange?.({} as never, PICKED_DATE))

    await renderPicker()

    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'date', timeZoneName: 'Africa/Kampala' }],
      [{ mode: 'time', timeZoneName: 'Africa/Kampala', value: PICKED_DATE }],
    ])
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]])
  })
} else {
  test('iOS confirms the spinner only when Done is pressed', async () => {
    await renderPicker()
    const [spinner] = screen.container.queryAll(({ type }) => type === 'SystemPicker')

    await fireEvent(spinner!, 'valueChange', {}, PICKED_DATE)
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]])
  })
}
