import { useState } from 'react'

import KycBanner from '@/components/account/KycBanner'
import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import BrowseButton from '@/components/marketplace/BrowseButton'
import { useKycDocuments } from '@/hooks/kyc'
import { toKeySuffix, translate } from '@/lang/translate'
import KycSubmission from '@/screens/account/KycSubmission'
import { formatDateTime } from '@/utils/dates'

const KycScreen = () => {
  const documents = useKycDocuments()
  const [isReplacing, setIsReplacing] = useState(false)

  if (!documents.data) {
    return <QueryFallback query={documents} />
  }
  const status = documents.data[0]?.status ?? 'none'
  const needsDocument =
    status === 'none' || status === 'rejected' || (status === 'approved' && isReplacing)

  return (
    <ScreenContainer query={documents}>
      {status !== 'none' && <KycBanner status={status} />}
      {documents.data.map((document) => (
        <Card key={document.id}>
          <RecordHeader
            title={translate(`DOCUMENT_${toKeySuffix(document.doc_type)}`)}
            subtitle={formatDateTime(document.submitted_at)}
            status={document.status}
          />
          {document.status === 'rejected' && (
            <AppText color="danger">{document.rejection_reason}</AppText>
          )}
        </Card>
      ))}
      {needsDocument ? <KycSubmission /> : <BrowseButton />}
      {status === 'approved' && !isReplacing && (
        <ConfirmButton
          variant="link"
          label={translate('REPLACE_DOCUMENT')}
          message={translate('REPLACE_DOCUMENT_TEXT')}
          onConfirm={() => setIsReplacing(true)}
        />
      )}
    </ScreenContainer>
  )
}

export default KycScreen
