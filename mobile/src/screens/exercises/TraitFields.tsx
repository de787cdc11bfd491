import type { ExerciseTraits } from '@rackmates/core/exercises/custom';
import { EQUIPMENT, LOAD_TYPES, MUSCLES, type LoadType } from '@rackmates/core/exercises/exercise';
import { usualLoadType } from '@rackmates/core/exercises/guessTraits';
import { EQUIPMENT_LABELS, LOAD_TYPE_LABELS, MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Column, FieldError, Row, Segments, Text } from '../../components/ui';
import { space, themedStyles } from '../../theme';
import { ChoiceChips } from './ChoiceChips';

const LOAD_HINTS: Record<LoadType, string> = {
  weighted: 'You log the weight you lift.',
  bodyweight: 'You log reps, and any weight you add.',
  assisted: 'You log the help you get, which sets no records.',
};

function Trait({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column role="group" aria-label={title} gap="xs">
      <Text variant="label" color="soft">
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function TraitFields({ control }: { control: Control<ExerciseTraits> }) {
  const { field: primary, fieldState } = useController({ control, name: 'primaryMuscle' });
  const { field: secondary } = useController({ control, name: 'secondaryMuscles' });
  const { field: equipment } = useController({ control, name: 'equipment' });
  const { field: load } = useController({ control, name: 'loadType' });
  return (
    <>
      <Trait title="Main muscle">
        <FieldError message={fieldState.error && 'Choose the muscle it works most'} />
        <Row wrap style={styles.chips}>
          <ChoiceChips
            options={MUSCLES}
            labels={MUSCLE_LABELS}
            chosen={[primary.value]}
            onPress={primary.onChange}
          />
        </Row>
      </Trait>
      <Trait title="Equipment">
        <Row wrap style={styles.chips}>
          <ChoiceChips
            options={EQUIPMENT}
            labels={EQUIPMENT_LABELS}
            chosen={[equipment.value]}
            onPress={(kind) => {
              equipment.onChange(kind);
              if (load.value !== 'assisted') load.onChange(usualLoadType(kind));
            }}
          />
        </Row>
      </Trait>
      <Trait title="Load">
        <Segments
          label="Load"
          options={LOAD_TYPES.map((value) => ({ value, label: LOAD_TYPE_LABELS[value] }))}
          value={load.value}
          onChange={load.onChange}
        />
        <Text variant="secondary" color="muted">
          {LOAD_HINTS[load.value]}
        </Text>
      </Trait>
      <Trait title="Also works (optional)">
        <Row wrap style={styles.chips}>
          <ChoiceChips
            namePrefix="Also "
            options={MUSCLES.filter((muscle) => muscle !== primary.value)}
            labels={MUSCLE_LABELS}
            chosen={secondary.value}
            onPress={(pressed) =>
              secondary.onChange(
                MUSCLES.filter((muscle) => secondary.value.includes(muscle) !== (muscle === pressed)),
              )
            }
          />
        </Row>
      </Trait>
    </>
  );
}

const styles = themedStyles(() => ({
  chips: { columnGap: space.sm },
}));
