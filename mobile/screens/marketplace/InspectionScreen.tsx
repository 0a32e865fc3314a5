import OtherPartyCard from '@/components/account/OtherPartyCard'
import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useChangeInspectionStatus, useInspection } from '@/hooks/inspections'
import { translate } from '@/lang/translate'
import type { InspectionStatus } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'
import { formatDateTime } from '@/utils/dates'

const InspectionScreen = ({ navigation, route }: ScreenProps<'Inspection'>) => {
  const { inspectionId } = route.params
  const query = useInspection(inspectionId)
  const changeStatus = useChangeInspectionStatus(inspectionId)
  const inspection = query.data

  if (!inspection) {
    return <QueryFallback query={query} />
  }
  const canBecome = (status: InspectionStatus) => inspection.next_statuses.includes(status)

  return (
    <ScreenContainer query={query}>
      <Card>
        <RecordHeader title={inspection.vehicle_name} status={inspection.status} />
        <AppText variant="title">{formatDateTime(inspection.scheduled_at)}</AppText>
        {inspection.location_note !== '' && <AppText>{inspection.location_note}</AppText>}
      </Card>
      <OtherPartyCard record={inspection} />
      {canBecome('confirmed') && (
        <ActionButton
          needsNetwork
          label={translate('CONFIRM_TIME')}
          onPress={() => changeStatus('confirm')}
        />
      )}
      {canBecome('done') && (
        <ActionButton
          needsNetwork
          label={translate('MARK_DONE')}
          onPress={() => changeStatus('complete')}
        />
      )}
      {canBecome('rescheduled') && (
        <ActionButton
          needsNetwork
          variant="secondary"
          label={translate('RESCHEDULE')}
          onPress={() => navigation.navigate('RescheduleInspection', { inspectionId })}
        />
      )}
      {canBecome('cancelled') && (
        <ConfirmButton
          label={translate('CANCEL_INSPECTION')}
          message={translate('CANCEL_INSPECTION_TEXT')}
          onConfirm={() => changeStatus('cancel')}
        />
      )}
    </ScreenContainer>
  )
}

export default InspectionScreen
