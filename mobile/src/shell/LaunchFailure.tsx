import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Button, Column, ErrorState } from '../components/ui';

interface LaunchFailureProps {
  message: string;
  onRetry: () => void;
  onSignOut: () => unknown;
}

export function LaunchFailure({ message, onRetry, onSignOut }: LaunchFailureProps) {
  useEffect(() => hideSplash(), []);
  return (
    <Column grow centered>
      <ErrorState title="Couldn’t open your log" error={message} onRetry={onRetry} />
      <Button small look="link" label="Sign out" onPress={onSignOut} />
    </Column>
  );
}
