import { Component, type ReactNode } from 'react'

import ActionButton from '@/components/buttons/ActionButton'
import StateMessage from '@/components/feedback/StateMessage'
import AppBar from '@/components/layout/AppBar'
import { translate } from '@/lang/translate'

interface ErrorBoundaryProps {
  onError: (error: Error) => void
  children: ReactNode
}

class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false }

  static getDerivedStateFromError = () => ({ hasError: true })

  componentDidCatch(error: Error): void {
    this.props.onError(error)
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children
    }
    return (
      <>
        <AppBar title={translate('APP_NAME')} />
        <StateMessage
          icon="error-outline"
          title={translate('CRASH_TITLE')}
          text={translate('CRASH_TEXT')}
        >
          <ActionButton
            label={translate('TRY_AGAIN')}
            onPress={() => this.setState({ hasError: false })}
          />
        </StateMessage>
      </>
    )
  }
}

export default ErrorBoundary
