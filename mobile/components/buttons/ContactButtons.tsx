import ActionButton from '@/components/buttons/ActionButton'
import ButtonRow from '@/components/buttons/ButtonRow'
import { useDeviceServices } from '@/context/DeviceContext'
import { translate } from '@/lang/translate'
import { buildCallUrl, buildWhatsAppUrl } from '@/utils/contacts'

interface ContactButtonsProps {
  phone: string | null
}

const ContactButtons = ({ phone }: ContactButtonsProps) => {
  const { openUrl } = useDeviceServices()
  if (!phone) {
    return null
  }
  return (
    <ButtonRow>
      <ActionButton
        variant="secondary"
        icon="call"
        label={translate('CALL')}
        onPress={() => openUrl(buildCallUrl(phone))}
      />
      <ActionButton
        variant="secondary"
        icon="chat"
        label={translate('CHANNEL_WHATSAPP')}
        onPress={() => openUrl(buildWhatsAppUrl(phone))}
      />
    </ButtonRow>
  )
}

export default ContactButtons
