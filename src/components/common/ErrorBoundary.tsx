import { Component, type ReactNode } from 'react';
import { reportError } from '../../platform/crashReports';
import { ErrorState } from './States';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error: unknown) {
    reportError(error);
  }

  render() {
    return this.state.failed ? (
      <ErrorState onRetry={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}
