import { BAR_PREFERENCE, BAR_RANGE, PLATE_SIZES } from '@rackmates/core/plates/plates';
import type { BarSetup } from '@rackmates/core/users/preferences';
import { UNITS } from '@rackmates/core/weights/units';
import { useState } from 'react';
import { Card, Chip, Header, Row, Screen, Scroll, Segments, Stepper, Text } from '../../../components/ui';
import { formatEntry } from '../../../format/sets';
import { usePreferences } from '../../../hooks/data/account';
import { changePreferences } from '../../../store/account/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { space, themedStyles } from '../../../theme';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: value }));

export function BarAndPlatesScreen() {
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  const [unit, setUnit] = useState(preferences.unit);
  const setup = preferences[BAR_PREFERENCE[unit]];
  const change = (patch: Partial<BarSetup>) =>
    dispatch(changePreferences({ [BAR_PREFERENCE[unit]]: { ...setup, ...patch } }));
  const toggle = (plate: number) =>
    change({ plates: PLATE_SIZES[unit].filter((size) => setup.plates.includes(size) !== (size === plate)) });
  const inUnit = (weight: number) => `${formatEntry(weight)} ${unit}`;
  return (
    <Screen header={<Header title="Bar and plates" subtitle="For plate maths and warm-up sets" />}>
      <Scroll>
        <Segments label="Plates marked in" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
        <Card>
          <Row spread wrap gap="sm">
            <Text variant="heading">Bar</Text>
            <Stepper
              label="bar weight"
              value={setup.bar}
              {...BAR_RANGE[unit]}
              format={inUnit}
              onChange={(bar) => change({ bar })}
            />
          </Row>
        </Card>
        <Card gap="sm">
          <Text variant="heading">Plates in your gym</Text>
          <Row wrap style={styles.plates}>
            {PLATE_SIZES[unit].map((plate) => (
              <Chip
                key={plate}
                label={`${inUnit(plate)} plates`}
                title={formatEntry(plate)}
                selected={setup.plates.includes(plate)}
                onPress={() => toggle(plate)}
              />
            ))}
          </Row>
          <Text variant="secondary" color="muted">
            {setup.plates.length > 0
              ? `Your smallest jump is ${inUnit(2 * Math.min(...setup.plates))}, one plate on each side.`
              : 'Pick the sizes you have to see what goes on each side.'}
          </Text>
        </Card>
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  plates: { columnGap: space.sm },
}));
