import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import UploadProgress from '@/components/feedback/UploadProgress'
import ChoiceField from '@/components/fields/ChoiceField'
import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import { useAccount } from '@/context/AccountContext'
import { kycSchema } from '@/forms/accountSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useSaveKycDraft, useSubmitKycDocument } from '@/hooks/kyc'
import { toKeySuffix, translate } from '@/lang/translate'
import KycPhotoField from '@/screens/account/KycPhotoField'
import type { DocumentType } from '@/types/api.generated'
import type { DocumentSide, KycDraft } from '@/types/kycDraft'
import { buildOptions } from '@/utils/options'

const DOCUMENT_TYPES: DocumentType[] = ['national_id', 'driving_licence', 'passport']
const EMPTY_DRAFT = {
  doc_type: 'national_id',
  doc_number: '',
  front_image: '',
  back_image: '',
  requested_side: 'front_image',
} as const

interface KycFormProps {
  draft: KycDraft | null
}

const KycForm = ({ draft }: KycFormProps) => {
  const { full_name } = useAccount()
  const [progress, setProgress] = useState(0)
  const saveDraft = useSaveKycDraft()
  const submitDocument = useSubmitKycDocument(setProgress)
  const form = useApiForm({
    schema: kycSchema,
    defaultValues: draft ?? { ...EMPTY_DRAFT, full_name },
    onSubmit: submitDocument,
  })
  const docType = useWatch({ control: form.control, name: 'doc_type' })
  const { isSubmitting, errors } = form.formState

  const handleSave = (side: DocumentSide) =>
    saveDraft({ ...form.getValues(), requested_side: side })
  const handleBlur = () => void saveDraft(form.getValues())

  return (
    <Form
      canDiscardSilently
      form={form}
      submitLabel={translate(errors.root ? 'TRY_AGAIN' : 'SUBMIT_FOR_REVIEW')}
    >
      <TextField
        form={form}
        name="full_name"
        label={translate('FULL_NAME')}
        hint={translate('FULL_NAME_HINT')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={100}
        onBlur={handleBlur}
      />
      <ChoiceField
        form={form}
        name="doc_type"
        label={translate('DOCUMENT')}
        options={buildOptions(DOCUMENT_TYPES, (type) => translate(`DOCUMENT_${toKeySuffix(type)}`))}
      />
      <TextField
        form={form}
        name="doc_number"
        label={translate('DOCUMENT_NUMBER')}
        hint={docType === 'national_id' ? translate('NATIONAL_ID_HINT') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
        onBlur={handleBlur}
      />
      <KycPhotoField
        form={form}
        side="front_image"
        label={translate(docType === 'passport' ? 'PHOTO_PAGE' : 'FRONT_SIDE')}
        onSave={handleSave}
      />
      {docType !== 'passport' && (
        <KycPhotoField
          form={form}
          side="back_image"
          label={translate('BACK_SIDE')}
          onSave={handleSave}
        />
      )}
      {isSubmitting && <UploadProgress fraction={progress} />}
    </Form>
  )
}

export default KycForm
