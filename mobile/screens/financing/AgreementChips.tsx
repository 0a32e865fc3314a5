import ChipGroup from '@/components/fields/ChipGroup'
import { useOwnAgreements } from '@/hooks/agreements'
import { translate } from '@/lang/translate'

interface AgreementChipsProps {
  /** Undefined selects all of the buyer's agreements. */
  value: string | undefined
  onChange: (agreementId: string | undefined) => void
}

const AgreementChips = ({ value, onChange }: AgreementChipsProps) => {
  const agreements = useOwnAgreements().data ?? []
  if (agreements.length < 2) {
    return null
  }
  const options = agreements.map(({ id, vehicle_name }) => ({ value: id, label: vehicle_name }))
  return (
    <ChipGroup
      isSingleLine
      options={[{ value: undefined, label: translate('ALL_AGREEMENTS') }, ...options]}
      value={value}
      onChange={onChange}
    />
  )
}

export default AgreementChips
