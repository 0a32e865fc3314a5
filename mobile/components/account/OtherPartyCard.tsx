import Card from '@/components/base/Card'
import FactRow from '@/components/base/FactRow'
import { formatStatus } from '@/components/base/StatusChip'
import ContactButtons from '@/components/buttons/ContactButtons'
import CompanyFacts from '@/components/marketplace/CompanyFacts'
import { useAccount } from '@/context/AccountContext'
import { translate } from '@/lang/translate'
import type { Buyer, CompanyContact } from '@/types/api.generated'
import { formatContact, formatName } from '@/utils/contacts'

interface OtherPartyCardProps {
  record: { buyer: Buyer; company: CompanyContact }
}

/** How to reach the other side: the buyer for an agent, and the company for a buyer. */
const OtherPartyCard = ({ record: { buyer, company } }: OtherPartyCardProps) =>
  useAccount().role === 'agent' ? (
    <Card title={formatName(buyer.full_name)}>
      <FactRow
        label={translate('PHONE_NUMBER')}
        value={buyer.phone && formatContact(buyer.phone)}
      />
      <FactRow label={translate('EMAIL_ADDRESS')} value={buyer.email} />
      <FactRow label={translate('IDENTITY')} value={formatStatus(buyer.kyc_status)} />
      <ContactButtons phone={buyer.phone} />
    </Card>
  ) : (
    <Card title={company.name}>
      <CompanyFacts company={company} />
      <ContactButtons phone={company.support_phone} />
    </Card>
  )

export default OtherPartyCard
