import { useNavigation } from '@react-navigation/native'

import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import type { ItemProps } from '@/components/layout/RecordList'
import { toKeySuffix, translate } from '@/lang/translate'
import type { KycDocument } from '@/types/api.generated'
import type { Navigation } from '@/types/navigation'
import { formatName } from '@/utils/contacts'
import { formatDateTime } from '@/utils/dates'

const KycQueueCard = ({ item: document }: ItemProps<KycDocument>) => {
  const navigation = useNavigation<Navigation>()
  return (
    <Card onPress={() => navigation.navigate('KycReview', { documentId: document.id })}>
      <RecordHeader
        title={formatName(document.user.full_name)}
        subtitle={`${translate(`DOCUMENT_${toKeySuffix(document.doc_type)}`)} · ${formatDateTime(document.submitted_at)}`}
        status={document.status}
      />
    </Card>
  )
}

export default KycQueueCard
