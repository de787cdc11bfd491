import { countPlates } from '@rackmates/core/plates/plates';
import { toKg, type Unit } from '@rackmates/core/weights/units';
import { View } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { plateColors, radius, themedStyles } from '../../../theme';
import { plateText } from './useLoading';

/** The colours of competition plates, which pound plates of about the same weight share. */
const LOOKS = [
  { fromKg: 24, backgroundColor: plateColors.red, height: 44 },
  { fromKg: 19, backgroundColor: plateColors.blue, height: 44 },
  { fromKg: 14, backgroundColor: plateColors.yellow, height: 42 },
  { fromKg: 9, backgroundColor: plateColors.green, height: 40 },
  { fromKg: 4, backgroundColor: plateColors.iron, height: 34 },
  { fromKg: 2.2, backgroundColor: plateColors.red, height: 28 },
];
const SMALLEST = { backgroundColor: plateColors.iron, height: 24 };

/** One sleeve of a loaded bar. */
export function PlateStack({ plates, unit }: { plates: number[]; unit: Unit }) {
  return (
    <Row aria-hidden style={styles.sleeve}>
      <View style={styles.bar} />
      {countPlates(plates).map((counted) => {
        const { backgroundColor, height } =
          LOOKS.find(({ fromKg }) => toKg(counted.plate, unit) >= fromKg) ?? SMALLEST;
        return (
          <View key={counted.plate} style={[styles.plate, { backgroundColor, height }]}>
            <Text variant="caption" allowFontScaling={false}>
              {plateText(counted)}
            </Text>
          </View>
        );
      })}
      <View style={[styles.bar, styles.end]} />
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  sleeve: { gap: 2 },
  bar: { width: 20, height: 8, borderRadius: radius.round, backgroundColor: palette.outline },
  end: { width: 10 },
  plate: {
    minWidth: 26,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
}));
