import Form from '@/components/fields/Form'
import TextField from '@/components/fields/TextField'
import ScreenContainer from '@/components/layout/ScreenContainer'
import StarField from '@/components/marketplace/StarField'
import { reviewSchema } from '@/forms/marketplaceSchemas'
import { useApiForm } from '@/forms/useApiForm'
import { useSaveReview } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'

const ReviewFormScreen = ({ navigation, route }: ScreenProps<'ReviewForm'>) => {
  const { companyId, review } = route.params
  const saveReview = useSaveReview(companyId)
  const form = useApiForm({
    schema: reviewSchema,
    defaultValues: { stars: review?.stars ?? 0, comment: review?.comment ?? '' },
    onSubmit: async (values) => {
      await saveReview(values)
      navigation.goBack()
    },
  })

  return (
    <ScreenContainer>
      <Form form={form} submitLabel={translate('PUBLISH')}>
        <StarField form={form} name="stars" label={translate('YOUR_RATING')} />
        <TextField
          multiline
          form={form}
          name="comment"
          label={translate('COMMENT')}
          hint={translate('COMMENT_HINT')}
        />
      </Form>
    </ScreenContainer>
  )
}

export default ReviewFormScreen
