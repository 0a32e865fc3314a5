import { ScrollView } from 'react-native'

import Row from '@/components/base/Row'
import Chip from '@/components/fields/Chip'
import type { Option } from '@/utils/options'

interface ChipGroupProps<Value> {
  options: Option<Value>[]
  value: Value
  /** Scrolls on one line instead of wrapping. */
  isSingleLine?: boolean
  onChange: (value: NoInfer<Value>) => void
}

const ChipGroup = <Value,>({ options, value, isSingleLine, onChange }: ChipGroupProps<Value>) => {
  const chips = (
    <Row role="radiogroup" gap="xs" canWrap={!isSingleLine}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          state={option.value === value ? 'selected' : 'unselected'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  )
  return isSingleLine ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  )
}

export default ChipGroup
