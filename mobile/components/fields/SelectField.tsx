import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { FlatList, StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Divider from '@/components/base/Divider'
import Touchable from '@/components/base/Touchable'
import QueryFallback from '@/components/feedback/QueryFallback'
import StateMessage from '@/components/feedback/StateMessage'
import PickerButton from '@/components/fields/PickerButton'
import SearchField from '@/components/fields/SearchField'
import Sheet from '@/components/overlays/Sheet'
import { spacing } from '@/config/theme'
import type { FieldProps } from '@/forms/useApiForm'
import { translate } from '@/lang/translate'
import type { QueryState } from '@/types/queryState'
import type { Option } from '@/utils/options'

interface SelectFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: Option[] | undefined
  /** The query that loads `options`, if they come from the server. */
  query?: QueryState
  search?: { value: string; onChangeText: (text: string) => void }
  emptyText: string
}

/** Picks one option in a sheet. The form's value is the option, so it survives a new search. */
const SelectField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
  options,
  query,
  search,
  emptyText,
}: SelectFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name })
  const [isOpen, setIsOpen] = useState(false)
  const selected: Option | null = field.value

  const renderOption = ({ item }: { item: Option }) => (
    <Touchable
      role="radio"
      aria-checked={item.value === selected?.value}
      style={styles.option}
      onPress={() => {
        field.onChange(item)
        setIsOpen(false)
      }}
    >
      <AppText variant="input" color={item.value === selected?.value ? 'primary' : 'text'}>
        {item.label}
      </AppText>
      {item.description !== undefined && <AppText variant="label">{item.description}</AppText>}
    </Touchable>
  )

  return (
    <>
      <PickerButton
        label={label}
        icon="expand-more"
        valueText={selected?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {search && <SearchField label={translate('SEARCH')} {...search} />}
          <FlatList
            data={options}
            keyExtractor={({ value }) => value}
            renderItem={renderOption}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              query && !options ? (
                <QueryFallback query={query} />
              ) : (
                <StateMessage
                  icon="search-off"
                  title={translate('NOTHING_FOUND')}
                  text={emptyText}
                />
              )
            }
          />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({ option: { paddingVertical: spacing.sm } })

export default SelectField
