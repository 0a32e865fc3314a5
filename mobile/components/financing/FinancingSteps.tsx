import type { ReactNode } from 'react'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import StageMarker from '@/components/financing/StageMarker'
import { toKeySuffix, translate } from '@/lang/translate'
import type { FinancingStep } from '@/types/api.generated'

const STAGE_KEYS = ['STAGE_IDENTITY', 'STAGE_VEHICLE', 'STAGE_OFFER', 'STAGE_AGREEMENT'] as const
const STAGE_INDEXES: Record<FinancingStep, number> = {
  verify_identity: 0,
  await_verification: 0,
  choose_vehicle: 1,
  await_offer: 2,
  answer_offer: 2,
  await_agreement: 3,
}

interface FinancingStepsProps {
  step: FinancingStep
  /** The button for the next action. */
  children: ReactNode
}

const FinancingSteps = ({ step, children }: FinancingStepsProps) => {
  const currentIndex = STAGE_INDEXES[step]
  return (
    <Card title={translate('STEP_OF_TOTAL', { step: currentIndex + 1, total: STAGE_KEYS.length })}>
      {STAGE_KEYS.map((key, index) => (
        <Row key={key}>
          <StageMarker index={index} currentIndex={currentIndex} />
          {index === currentIndex ? (
            <Stack gap="none" isFlexible>
              <AppText variant="strong">{translate(key)}</AppText>
              <AppText variant="label">{translate(`STEP_${toKeySuffix(step)}`)}</AppText>
            </Stack>
          ) : (
            <AppText color="secondaryText">{translate(key)}</AppText>
          )}
        </Row>
      ))}
      {children}
    </Card>
  )
}

export default FinancingSteps
