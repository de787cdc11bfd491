import { useNavigation } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Button, Column, EmptyState, Screen } from '../components/ui';

function CrashedScreen({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <Column grow centered>
        <EmptyState
          icon="bandage"
          color="danger"
          title="This screen hit a problem"
          message="Your sets are safe, and a workout in progress is still running."
        >
          <Button small label="Try again" onPress={onRetry} />
          {navigation.canGoBack() && (
            <Button small look="link" label="Go back" onPress={() => navigation.goBack()} />
          )}
        </EmptyState>
      </Column>
    </Screen>
  );
}

class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashedScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}

/** A navigator's `screenLayout`: a crash then stays within its screen. */
export const crashProof = ({ children }: { children: ReactElement }) => (
  <CrashBoundary>{children}</CrashBoundary>
);
