import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovering mounts `children` afresh, which returns the navigator to Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenScrollView hasBottomInset>
          <ErrorState
            title="Something went wrong"
            message="Kingpost couldn't show this screen. Your saved projects are still on this device."
            retryLabel="Back to calculators"
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
