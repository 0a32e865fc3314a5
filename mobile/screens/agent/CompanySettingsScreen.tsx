import VerificationBanner from '@/components/account/VerificationBanner'
import Card from '@/components/base/Card'
import RecordHeader from '@/components/base/RecordHeader'
import QueryFallback from '@/components/feedback/QueryFallback'
import ScreenContainer from '@/components/layout/ScreenContainer'
import Rating from '@/components/marketplace/Rating'
import { useEmployerId } from '@/context/AccountContext'
import { useCompany, useCompanyProfile } from '@/hooks/companies'
import CompanyContactsForm from '@/screens/agent/CompanyContactsForm'
import FinancingTermsForm from '@/screens/agent/FinancingTermsForm'

const CompanySettingsScreen = () => {
  const companyId = useEmployerId()
  const company = useCompany(companyId)
  const profile = useCompanyProfile(companyId)

  if (!company.data || !profile.data) {
    return <QueryFallback query={company.data ? profile : company} />
  }
  return (
    <ScreenContainer query={company}>
      <VerificationBanner company={company.data} />
      <Card>
        <RecordHeader
          title={company.data.name}
          subtitle={company.data.licence_number}
          status={company.data.status}
        />
        <Rating average={company.data.rating_avg} count={company.data.rating_count} />
      </Card>
      <FinancingTermsForm companyId={companyId} terms={profile.data.financing_terms} />
      <CompanyContactsForm company={company.data} />
    </ScreenContainer>
  )
}

export default CompanySettingsScreen
