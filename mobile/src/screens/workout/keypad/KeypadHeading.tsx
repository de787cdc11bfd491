import type { Place } from '@rackmates/core/live/draft';
import type { Field } from '@rackmates/core/live/typing';
import { useNavigation } from '@react-navigation/native';
import { Column, IconButton, Row, Tap, Text } from '../../../components/ui';
import { formatEntry, spotName } from '../../../format/sets';
import { useExerciseLookup, useUnit } from '../../../hooks/data/account';
import { space, themedStyles } from '../../../theme';
import { PlateStack } from '../plates/PlateStack';
import { platesText, useLoading } from '../plates/useLoading';

interface KeypadHeadingProps {
  place: Place;
  field: Field;
  onDismiss: () => void;
}

function Words({ title, detail }: { title: string; detail: string }) {
  return (
    <Column grow>
      <Text variant="strong" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {detail}
      </Text>
    </Column>
  );
}

/** What is being typed, or for a barbell's weight the plates that make it. */
export function KeypadHeading({ place, field, onDismiss }: KeypadHeadingProps) {
  const navigation = useNavigation();
  const unit = useUnit();
  const { name } = useExerciseLookup()(place.block.exerciseId);
  const loading = useLoading(place.block.exerciseId, field === 'load' ? place.row.load : null);
  function changePlates() {
    onDismiss();
    navigation.navigate('BarAndPlates');
  }
  return (
    <Row style={styles.heading}>
      {loading ? (
        <Tap
          label={`${platesText(loading)}. Change bar and plates`}
          style={styles.plates}
          onPress={changePlates}
        >
          <Words
            title={loading.plates.length > 0 ? 'Each side' : 'Empty bar'}
            detail={
              loading.isExact
                ? `${formatEntry(loading.bar)} ${unit} bar`
                : `Nearest ${formatEntry(loading.total)} ${unit}`
            }
          />
          <PlateStack plates={loading.plates} unit={unit} />
        </Tap>
      ) : (
        <Words title={name} detail={`${spotName(place)} · ${field === 'load' ? unit : 'reps'}`} />
      )}
      <IconButton label="Hide keypad" icon="chevron-down" color="muted" ground="clear" onPress={onDismiss} />
    </Row>
  );
}

const styles = themedStyles(() => ({
  heading: { paddingLeft: space.xs },
  plates: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
