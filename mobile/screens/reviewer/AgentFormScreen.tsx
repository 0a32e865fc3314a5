import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { agentSchema } from '@/forms/staffSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useAddAgent } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const AgentFormScreen = ({ navigation, route }: ScreenProps<'AgentForm'>) => {
  const addAgent = useAddAgent(route.params.companyId)
  const form = useApiForm({
    schema: agentSchema,
    defaultValues: { full_name: '', contact: '' },
    onSubmit: async (values) => {
      await addAgent(values)
      navigation.goBack()
    },
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SAVE')}>
        <TextField
          form={form}
          name="full_name"
          label={translate('FULL_NAME')}
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="contact"
          label={translate('PHONE_OR_EMAIL')}
          hint={translate('AGENT_CONTACT_HINT')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Form>
    </ScreenContainer>
  )
}

export default AgentFormScreen
