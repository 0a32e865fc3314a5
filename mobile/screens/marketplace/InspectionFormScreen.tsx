import AppText from '@/components/base/AppText'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import InspectionTimeField from '@/components/marketplace/InspectionTimeField'
import { inspectionSchema } from '@/forms/marketplaceSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useRequestInspection } from '@/hooks/inspections'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const InspectionFormScreen = ({ navigation, route }: ScreenProps<'InspectionForm'>) => {
  const { vehicleId, subject } = route.params
  const requestInspection = useRequestInspection()
  const form = useApiForm({
    schema: inspectionSchema,
    defaultValues: { scheduled_at: null, location_note: '' },
    onSubmit: async (values) => {
      const inspection = await requestInspection({ ...values, vehicle_id: vehicleId })
      navigation.replace('Inspection', { inspectionId: inspection.id })
    },
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('SEND_REQUEST')}>
        <AppText variant="title">{subject}</AppText>
        <InspectionTimeField form={form} name="scheduled_at" label={translate('DATE_AND_TIME')} />
        <TextField
          multiline
          form={form}
          name="location_note"
          label={translate('LOCATION_NOTE')}
          hint={translate('LOCATION_NOTE_HINT')}
        />
      </Form>
    </ScreenContainer>
  )
}

export default InspectionFormScreen
