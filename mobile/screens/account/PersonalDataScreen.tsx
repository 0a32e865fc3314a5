import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import ActionButton from '@/components/buttons/ActionButton'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useAccount } from '@/context/AccountContext'
import { useRequestDeletion } from '@/hooks/account'
import { useFileSharing } from '@/hooks/useFileSharing'
import { translate } from '@/lang/translate'
import PendingDeletion from '@/screens/account/PendingDeletion'

const PersonalDataScreen = () => {
  const requestedAt = useAccount().deletion_requested_at
  const { sharePersonalData } = useFileSharing()
  const requestDeletion = useRequestDeletion()

  return (
    <ScreenContainer>
      <Card title={translate('DATA_COPY')}>
        <AppText>{translate('DATA_COPY_TEXT')}</AppText>
        <ActionButton
          needsNetwork
          icon="download"
          label={translate('DOWNLOAD_MY_DATA')}
          onPress={sharePersonalData}
        />
      </Card>
      <Card title={translate('DATA_DELETION')}>
        {requestedAt ? (
          <PendingDeletion requestedAt={requestedAt} />
        ) : (
          <>
            <AppText>{translate('DATA_DELETION_TEXT')}</AppText>
            <ConfirmButton
              label={translate('REQUEST_DELETION')}
              message={translate('REQUEST_DELETION_TEXT')}
              onConfirm={() => requestDeletion()}
            />
          </>
        )}
      </Card>
    </ScreenContainer>
  )
}

export default PersonalDataScreen
