import { useState } from 'react'

import Form from '@/components/fields/Form'
import SelectField from '@/components/fields/SelectField'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { DISTRICTS } from '@/config/districts'
import { useAccount } from '@/context/AccountContext'
import { profileSchema } from '@/forms/accountSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useUpdateAccount } from '@/hooks/account'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { buildOptions } from '@/utils/options'

/** Doubled letters and spacing vary between spellings: Luweero and Luwero are one district. */
const toSearchKey = (name: string): string =>
  name
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/(.)\1+/g, '$1')

const EditProfileScreen = ({ navigation }: ScreenProps<'EditProfile'>) => {
  const { full_name, district } = useAccount()
  const updateAccount = useUpdateAccount()
  const [search, setSearch] = useState('')
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { full_name, district: district ? { value: district, label: district } : null },
    onSubmit: async (values) => {
      await updateAccount(values)
      navigation.goBack()
    },
  })
  const districts = DISTRICTS.filter((name) => toSearchKey(name).includes(toSearchKey(search)))

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SAVE')}>
        <TextField
          form={form}
          name="full_name"
          label={translate('FULL_NAME')}
          hint={translate('FULL_NAME_HINT')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <SelectField
          form={form}
          name="district"
          label={translate('DISTRICT')}
          options={buildOptions(districts, String)}
          search={{ value: search, onChangeText: setSearch }}
          emptyText={translate('CHANGE_SEARCH')}
        />
      </Form>
    </ScreenContainer>
  )
}

export default EditProfileScreen
