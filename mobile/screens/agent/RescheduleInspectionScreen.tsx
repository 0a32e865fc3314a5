import Form from '@/components/fields/Form'
import ScreenContainer from '@/components/layout/ScreenContainer'
import InspectionTimeField from '@/components/marketplace/InspectionTimeField'
import { inspectionTimeSchema } from '@/forms/marketplaceSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useRescheduleInspection } from '@/hooks/inspections'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const RescheduleInspectionScreen = ({ navigation, route }: ScreenProps<'RescheduleInspection'>) => {
  const rescheduleInspection = useRescheduleInspection(route.params.inspectionId)
  const form = useApiForm({
    schema: inspectionTimeSchema,
    defaultValues: { scheduled_at: null },
    onSubmit: async (values) => {
      await rescheduleInspection(values)
      navigation.goBack()
    },
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('PROPOSE_TIME')}>
        <InspectionTimeField form={form} name="scheduled_at" label={translate('DATE_AND_TIME')} />
      </Form>
    </ScreenContainer>
  )
}

export default RescheduleInspectionScreen
