import type { ReactNode } from 'react';
import { reasonFor } from '../../api/ApiError';
import { space, themedStyles, type ColorRole } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorRole;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, children }: EmptyStateProps) {
  return (
    <Column centered gap="md" style={styles.state}>
      <IconDisc icon={icon} color={color} ground="track" size={72} />
      <Column gap="xs">
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" centered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

interface ErrorStateProps {
  title?: string;
  /** An error from the server, or words of the caller's own. */
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ title = 'Couldn’t load this', error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle"
      color="danger"
      title={title}
      message={typeof error === 'string' ? error : reasonFor(error)}
    >
      <Button small look="secondary" icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = themedStyles(() => ({
  state: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
}));
