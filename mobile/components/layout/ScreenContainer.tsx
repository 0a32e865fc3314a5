import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import Stack from '@/components/base/Stack'
import LastUpdated from '@/components/feedback/LastUpdated'
import ScreenFrame from '@/components/layout/ScreenFrame'
import { useRefreshControl } from '@/components/layout/useRefreshControl'
import { sizes, spacing } from '@/config/theme'
import type { QueryState } from '@/types/queryState'

interface ScreenContainerProps {
  /** Adds pull to refresh and the "Last updated" note for this query. */
  query?: QueryState
  footer?: ReactNode
  children: ReactNode
}

const ScreenContainer = ({ query, footer, children }: ScreenContainerProps) => (
  <ScreenFrame footer={footer}>
    <KeyboardAwareScrollView
      bottomOffset={sizes.control}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query)}
    >
      <Stack style={styles.content}>
        {query && <LastUpdated query={query} />}
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  </ScreenFrame>
)

const styles = StyleSheet.create({ content: { padding: spacing.sm, paddingBottom: spacing.lg } })

export default ScreenContainer
