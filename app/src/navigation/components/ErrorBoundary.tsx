import {Component, type PropsWithChildren} from 'react';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {Screen} from 'src/components/layout/Screen';
import {reportError} from 'src/device/crashReports';

/** A class, because React offers no hook for this. The store lies outside it and keeps sending. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  override state = {hasFailed: false};

  static getDerivedStateFromError = () => ({hasFailed: true});

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen could not be shown. Messages that were waiting to send are safe."
          action={{
            label: 'Try again',
            onPress: () => this.setState({hasFailed: false}),
          }}
        />
      </Screen>
    );
  }
}
