import FactRow from '@/components/base/FactRow'
import { translate } from '@/lang/translate'
import type { CompanyContact } from '@/types/api.generated'
import { formatContact } from '@/utils/contacts'

interface CompanyFactsProps {
  company: CompanyContact & { licence_number?: string }
}

const CompanyFacts = ({ company }: CompanyFactsProps) => (
  <>
    <FactRow label={translate('ADDRESS')} value={company.address} />
    <FactRow label={translate('PHONE_NUMBER')} value={formatContact(company.support_phone)} />
    <FactRow label={translate('LICENCE_NUMBER')} value={company.licence_number} />
  </>
)

export default CompanyFacts
