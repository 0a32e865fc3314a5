import { Fragment } from 'react'
import { StyleSheet } from 'react-native'

import AppText from '@/components/base/AppText'
import Card from '@/components/base/Card'
import Divider from '@/components/base/Divider'
import Row from '@/components/base/Row'
import Stack from '@/components/base/Stack'
import StatusChip from '@/components/base/StatusChip'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/translate'
import type { Instalment } from '@/types/api.generated'
import { formatDate, formatDaysLate } from '@/utils/dates'
import { formatUgx } from '@/utils/numbers'

interface ScheduleTableProps {
  instalments: Instalment[]
}

const ScheduleTable = ({ instalments }: ScheduleTableProps) => (
  <Card title={translate('SCHEDULE')}>
    {instalments.map((instalment) => (
      <Fragment key={instalment.id}>
        <Divider />
        <Row accessible role="listitem" gap="xs">
          <AppText color="secondaryText" style={styles.number}>
            {instalment.number}
          </AppText>
          <Stack gap="none" isFlexible>
            <AppText variant="strong">{formatUgx(instalment.amount_due_ugx)}</AppText>
            <AppText color="secondaryText">{formatDate(instalment.due_date)}</AppText>
            {instalment.status === 'partial' && (
              <AppText color="success">
                {translate('AMOUNT_PAID', { amount: formatUgx(instalment.paid_ugx) })}
              </AppText>
            )}
            {instalment.days_overdue > 0 && (
              <AppText color="danger">{formatDaysLate(instalment.days_overdue)}</AppText>
            )}
          </Stack>
          <StatusChip status={instalment.status} />
        </Row>
      </Fragment>
    ))}
  </Card>
)

const styles = StyleSheet.create({ number: { minWidth: spacing.lg } })

export default ScheduleTable
