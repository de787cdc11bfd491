import { Text } from '../../components/ui';
import { themedStyles, type ColorRole } from '../../theme';

interface BigFigureProps {
  value: string;
  unit?: string;
  variant: 'title' | 'hero';
  color?: ColorRole;
}

export function BigFigure({ value, unit, ...look }: BigFigureProps) {
  return (
    <Text maxFontSizeMultiplier={1.2} {...look}>
      {value}
      {unit !== undefined && (
        <Text variant="strong" color="muted" style={styles.unit}>
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

const styles = themedStyles(() => ({
  unit: { letterSpacing: 0 },
}));
