import Icon from '@/components/base/Icon'
import IconButton from '@/components/buttons/IconButton'
import TextBox from '@/components/fields/TextBox'
import { translate } from '@/lang/translate'

const MAX_SEARCH_LENGTH = 100

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

const SearchField = ({ label, value, onChangeText }: SearchFieldProps) => (
  <TextBox
    aria-label={label}
    placeholder={label}
    value={value}
    maxLength={MAX_SEARCH_LENGTH}
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Icon name="search" />}
    trailing={
      value !== '' && (
        <IconButton icon="close" label={translate('CLEAR')} onPress={() => onChangeText('')} />
      )
    }
    onChangeText={onChangeText}
  />
)

export default SearchField
