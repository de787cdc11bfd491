import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles } from '../../theme';
import { Input, type InputProps } from './Input';
import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps extends Omit<InputProps, 'invalid'> {
  error?: string;
  hint?: string;
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

export function Field({ error, hint, style, ...rest }: FieldProps) {
  return (
    <Column style={styles.field}>
      <Text aria-hidden variant="label" color="soft">
        {rest.label}
      </Text>
      <Input invalid={Boolean(error)} style={[rest.multiline && styles.multiline, style]} {...rest} />
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = themedStyles(() => ({
  field: { gap: 6 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
