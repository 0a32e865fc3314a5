import { useState } from 'react'

import ActionButton from '@/components/buttons/ActionButton'
import StatusChips from '@/components/fields/StatusChips'
import RecordList from '@/components/layout/RecordList'
import CompanyCard from '@/components/marketplace/CompanyCard'
import { useCompanies } from '@/hooks/companies'
import { translate } from '@/lang/translate'
import { VERIFICATION_STATUSES } from '@/screens/reviewer/VerificationActions'
import type { VerificationStatus } from '@/types/api.generated'
import type { ScreenProps } from '@/types/navigation'

const CompaniesScreen = ({ navigation }: ScreenProps<'Companies'>) => {
  const [status, setStatus] = useState<VerificationStatus>()
  return (
    <RecordList
      query={useCompanies(status)}
      ItemComponent={CompanyCard}
      header={<StatusChips statuses={VERIFICATION_STATUSES} value={status} onChange={setStatus} />}
      emptyState={{
        icon: 'account-balance',
        title: translate('NO_COMPANIES'),
        text: translate(status ? 'CHANGE_SEARCH' : 'NO_COMPANIES_TEXT'),
      }}
      footer={
        <ActionButton
          needsNetwork
          label={translate('ADD_COMPANY')}
          onPress={() => navigation.navigate('CompanyForm')}
        />
      }
    />
  )
}

export default CompaniesScreen
