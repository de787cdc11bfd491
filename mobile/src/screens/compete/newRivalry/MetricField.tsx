import { MUSCLES } from '@rackmates/core/exercises/exercise';
import { MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import type { NewRivalry } from '@rackmates/core/rivalries/contract';
import { METRICS } from '@rackmates/core/rivalries/rivalry';
import { useController, type Control } from 'react-hook-form';
import { Chip, Column, FieldError, Icon, Row, SectionTitle, Tap, Text } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { METRIC_LOOKS } from '../metrics';

export function MetricField({ control }: { control: Control<NewRivalry> }) {
  const { field: metric } = useController({ control, name: 'metric', rules: { deps: 'muscle' } });
  const { field: muscle, fieldState, formState } = useController({ control, name: 'muscle' });
  return (
    <Column gap="sm">
      <SectionTitle title="What counts" />
      <Row role="radiogroup" aria-label="What counts" gap="sm" style={styles.tiles}>
        {METRICS.map((option) => {
          const { label, icon } = METRIC_LOOKS[option];
          const isChosen = option === metric.value;
          return (
            <Tap
              key={option}
              role="radio"
              label={label}
              aria-checked={isChosen}
              style={[styles.tile, isChosen && styles.chosen]}
              onPress={() => metric.onChange(option)}
            >
              <Icon name={icon} size={26} color={isChosen ? 'text' : 'streak'} />
              <Text variant="label" centered maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </Row>
      <Text variant="secondary" color="soft">
        {METRIC_LOOKS[metric.value].rule}
      </Text>
      {metric.value === 'muscle' && (
        <Column>
          <Row wrap style={styles.muscles}>
            {MUSCLES.map((option) => (
              <Chip
                key={option}
                label={MUSCLE_LABELS[option]}
                selected={option === muscle.value}
                onPress={() => muscle.onChange(option)}
              />
            ))}
          </Row>
          {formState.isSubmitted && <FieldError message={fieldState.error?.message} />}
        </Column>
      )}
    </Column>
  );
}

const styles = themedStyles((palette) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 88,
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: palette.clear,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.streak, backgroundColor: palette.rivalry },
  muscles: { columnGap: space.sm },
}));
