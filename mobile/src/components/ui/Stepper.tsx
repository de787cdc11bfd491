import { themedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names its buttons: "Less rest", "More rest". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => unknown;
}

export function Stepper({ label, value, min, max, step = 1, format = String, onChange }: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        label={`Less ${label}`}
        icon="remove"
        ground="field"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="heading" tabular centered style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        label={`More ${label}`}
        icon="add"
        ground="field"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = themedStyles(() => ({
  value: { minWidth: 48 },
}));
