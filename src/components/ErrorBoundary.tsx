import { Component, type ReactNode } from 'react';
import { useServices } from '../context/ServicesContext';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import type { CrashReporter } from '../services/crashReporter';

interface BoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

// React supports error boundaries only as classes.
class ReportingBoundary extends Component<BoundaryProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

/** Reports a render error and shows the recovery screen in place of its children. */
export default function ErrorBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices();
  return (
    <ReportingBoundary crashReporter={crashReporter}>
      {children}
    </ReportingBoundary>
  );
}
