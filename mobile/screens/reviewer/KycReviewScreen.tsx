import { useState } from 'react'

import DocumentViewer from '@/components/account/DocumentViewer'
import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import RecordHeader from '@/components/base/RecordHeader'
import ButtonRow from '@/components/buttons/ButtonRow'
import ConfirmButton from '@/components/buttons/ConfirmButton'
import Banner from '@/components/feedback/Banner'
import QueryFallback from '@/components/feedback/QueryFallback'
import ChipGroup from '@/components/fields/ChipGroup'
import ScreenContainer from '@/components/layout/ScreenContainer'
import { useApproveDocument, useKycDocument, useRejectDocument } from '@/hooks/kyc'
import { toKeySuffix, translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { formatName, formatPrimaryContact } from '@/utils/contacts'
import { buildOptions } from '@/utils/options'

const REJECTION_PRESETS = ['BLURRED', 'CROPPED', 'MISMATCH', 'EXPIRED'] as const

const KycReviewScreen = ({ navigation, route }: ScreenProps<'KycReview'>) => {
  const { documentId } = route.params
  const query = useKycDocument(documentId)
  const approveDocument = useApproveDocument(documentId)
  const rejectDocument = useRejectDocument(documentId)
  const [side, setSide] = useState<'FRONT_SIDE' | 'BACK_SIDE'>('FRONT_SIDE')
  const document = query.data

  if (!document) {
    return <QueryFallback query={query} />
  }
  const imageUrl = (side === 'BACK_SIDE' && document.back_image_url) || document.front_image_url
  const returnToQueue = () => navigation.goBack()

  const decisionButtons = (
    <ButtonRow>
      <ConfirmButton
        label={translate('REJECT')}
        message={translate('REJECT_DOCUMENT_TEXT')}
        reasonLabel={translate('REASON')}
        reasonPresets={REJECTION_PRESETS.map((preset) => ({
          label: translate(`REJECTION_${preset}`),
          value: translate(`REJECTION_${preset}_TEXT`),
        }))}
        onConfirm={(reason) => rejectDocument(reason).then(returnToQueue)}
      />
      <ConfirmButton
        variant="primary"
        label={translate('APPROVE')}
        message={translate('APPROVE_DOCUMENT_TEXT')}
        onConfirm={() => approveDocument().then(returnToQueue)}
      />
    </ButtonRow>
  )

  return (
    <ScreenContainer query={query} footer={document.status === 'pending' && decisionButtons}>
      {document.is_duplicate && <Banner tone="danger" text={translate('DUPLICATE_DOCUMENT')} />}
      <Card>
        <RecordHeader
          title={formatName(document.user.full_name)}
          subtitle={formatPrimaryContact(document.user)}
          status={document.status}
        />
        <FactRow
          label={translate(`DOCUMENT_${toKeySuffix(document.doc_type)}`)}
          value={document.doc_number}
        />
        <FactRow label={translate('REASON')} value={document.rejection_reason} />
      </Card>
      {document.back_image_url !== null && (
        <ChipGroup
          options={buildOptions(['FRONT_SIDE', 'BACK_SIDE'] as const, translate)}
          value={side}
          onChange={setSide}
        />
      )}
      <DocumentViewer key={side} url={imageUrl} label={translate(side)} />
    </ScreenContainer>
  )
}

export default KycReviewScreen
