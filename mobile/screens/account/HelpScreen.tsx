import { useState } from 'react'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Divider from '@/components/base/Divider'
import FactRow from '@/components/base/FactRow'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import Touchable from '@/components/base/Touchable'
import ActionButton from '@/components/buttons/ActionButton'
import ButtonRow from '@/components/buttons/ButtonRow'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useDeviceServices } from '@/context/DeviceContext'
import { useSupportContacts } from '@/hooks/account'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { buildEmailUrl, buildWhatsAppUrl, formatContact } from '@/utils/contacts'

const QUESTIONS = [
  'MISSING_PAYMENT',
  'INTEREST',
  'LOST_SIM',
  'NO_PROMPT',
  'LATE',
  'EARLY',
  'CASH',
  'OFFLINE',
] as const

const HelpScreen = ({ route }: ScreenProps<'Help'>) => {
  const reference = route.params?.paymentReference
  const { openUrl } = useDeviceServices()
  const { data: support } = useSupportContacts()
  const [openQuestion, setOpenQuestion] = useState(reference ? 'MISSING_PAYMENT' : '')
  const subject = reference
    ? translate('SUPPORT_PAYMENT_SUBJECT', { reference })
    : translate('SUPPORT_SUBJECT')

  return (
    <ScreenContainer>
      {support && (
        <Card title={translate('CONTACT_SUPPORT')}>
          <AppText
            selectable
            color="secondaryText"
          >{`${support.email}\n${formatContact(support.whatsapp)}`}</AppText>
          <FactRow label={translate('REFERENCE')} value={reference} />
          <ButtonRow>
            <ActionButton
              variant="secondary"
              icon="email"
              label={translate('SEND_EMAIL')}
              onPress={() => openUrl(buildEmailUrl(support.email, subject))}
            />
            <ActionButton
              variant="secondary"
              icon="chat"
              label={translate('CHANNEL_WHATSAPP')}
              onPress={() => openUrl(buildWhatsAppUrl(support.whatsapp, subject))}
            />
          </ButtonRow>
        </Card>
      )}
      <Card title={translate('COMMON_QUESTIONS')}>
        {QUESTIONS.map((question) => {
          const isOpen = question === openQuestion
          const questionText = translate(`FAQ_${question}_QUESTION`)
          return (
            <Stack key={question} gap="xs">
              <Divider />
              <Touchable
                aria-label={questionText}
                aria-expanded={isOpen}
                onPress={() => setOpenQuestion(isOpen ? '' : question)}
              >
                <Row isJustified>
                  <AppText variant="strong">{questionText}</AppText>
                  <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
                </Row>
              </Touchable>
              {isOpen && <AppText>{translate(`FAQ_${question}_ANSWER`)}</AppText>}
            </Stack>
          )
        })}
      </Card>
    </ScreenContainer>
  )
}

export default HelpScreen
