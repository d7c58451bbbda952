import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface BoundaryState {
  errorDetail: string | undefined;
}

/** The store lives above this boundary, so queued writes continue after a render error. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { errorDetail: undefined };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { errorDetail: String(error) };
  }

  render(): ReactNode {
    const { errorDetail } = this.state;
    if (errorDetail === undefined) return this.props.children;
    return (
      <RecoveryScreen
        detail={errorDetail}
        onRetry={() => this.setState({ errorDetail: undefined })}
      />
    );
  }
}
