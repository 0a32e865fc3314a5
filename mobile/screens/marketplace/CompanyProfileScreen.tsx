import KycGateButton from '@/components/account/KycGateButton'
import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import Row from '@/components/base/Row'
import SectionTitle from '@/components/base/SectionTitle'
import ActionButton from '@/components/buttons/ActionButton'
import ContactButtons from '@/components/buttons/ContactButtons'
import QueryFallback from '@/components/feedback/QueryFallback'
import RecordList from '@/components/layout/RecordList'
import CompanyFacts from '@/components/marketplace/CompanyFacts'
import Rating from '@/components/marketplace/Rating'
import ReviewCard from '@/components/marketplace/ReviewCard'
import VehicleCard from '@/components/marketplace/VehicleCard'
import VerifiedBadge from '@/components/marketplace/VerifiedBadge'
import { useCompanyProfile, useReviews } from '@/hooks/companies'
import { useVehicles } from '@/hooks/vehicles'
import { translate } from '@/lang/translate'
import type { ScreenProps } from '@/types/navigation'
import { formatPercent } from '@/utils/numbers'

const CompanyProfileScreen = ({ navigation, route }: ScreenProps<'CompanyProfile'>) => {
  const { companyId } = route.params
  const profile = useCompanyProfile(companyId)
  const latestReview = useReviews(companyId).data?.[0]
  const vehicles = useVehicles({ company: companyId })

  if (!profile.data) {
    return <QueryFallback query={profile} />
  }
  const { company, financing_terms: terms, can_review, own_review } = profile.data

  const header = (
    <>
      <Card>
        <AppText variant="title" role="heading">
          {company.name}
        </AppText>
        <Row isJustified canWrap>
          {company.verified && <VerifiedBadge label={translate('VERIFIED_COMPANY')} />}
          <Rating average={company.rating_avg} count={company.rating_count} />
        </Row>
        <CompanyFacts company={company} />
        <ContactButtons phone={company.support_phone} />
      </Card>
      {terms && (
        <Card title={translate('FINANCING_TERMS')}>
          <FactRow
            label={translate('INTEREST_RATE')}
            value={formatPercent(terms.annual_rate_pct)}
          />
          <FactRow
            label={translate('SMALLEST_DEPOSIT')}
            value={formatPercent(terms.min_deposit_pct)}
          />
          <FactRow
            label={translate('LONGEST_TERM')}
            value={translate('MONTH_COUNT', { months: terms.max_term_months })}
          />
        </Card>
      )}
      <SectionTitle text={translate('REVIEWS')} />
      {latestReview && <ReviewCard item={latestReview} />}
      {company.rating_count > 1 && (
        <ActionButton
          variant="link"
          label={translate('SEE_ALL')}
          onPress={() => navigation.navigate('CompanyReviews', { companyId })}
        />
      )}
      {can_review ? (
        <ActionButton
          needsNetwork
          variant="secondary"
          label={translate(own_review ? 'EDIT_REVIEW' : 'WRITE_REVIEW')}
          onPress={() => navigation.navigate('ReviewForm', { companyId, review: own_review })}
        />
      ) : (
        <AppText color="secondaryText">{translate('REVIEW_UNAVAILABLE')}</AppText>
      )}
      <SectionTitle text={translate('VEHICLES')} />
    </>
  )

  return (
    <RecordList
      query={vehicles}
      ItemComponent={VehicleCard}
      header={header}
      emptyState={{
        icon: 'directions-car',
        title: translate('NO_VEHICLES'),
        text: translate('NO_COMPANY_VEHICLES_TEXT'),
      }}
      footer={
        company.verified && (
          <KycGateButton
            label={translate('REQUEST_CONSULTATION')}
            onPress={() =>
              navigation.navigate('ConsultationForm', { companyId, subject: company.name })
            }
          />
        )
      }
    />
  )
}

export default CompanyProfileScreen
