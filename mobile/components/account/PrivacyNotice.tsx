import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Stack from '@/components/base/Stack'
import { translate } from '@/lang/translate'

const TOPICS = ['COLLECTED', 'ACCESS', 'PROTECTION', 'RIGHTS'] as const

const PrivacyNotice = () => (
  <Card>
    {TOPICS.map((topic) => (
      <Stack key={topic} gap="xs">
        <AppText variant="heading" role="heading">
          {translate(`PRIVACY_${topic}_TITLE`)}
        </AppText>
        <AppText>{translate(`PRIVACY_${topic}_TEXT`)}</AppText>
      </Stack>
    ))}
  </Card>
)

export default PrivacyNotice
