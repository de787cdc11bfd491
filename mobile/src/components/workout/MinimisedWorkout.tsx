import { nameOf } from '@rackmates/core/live/draft';
import { secondsLeft, type Rest } from '@rackmates/core/rest/rest';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRest } from '../../format/sets';
import { useIsLive } from '../../hooks/workout/useLiveStatus';
import { useTick } from '../../hooks/workout/useTick';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentExerciseName, selectEditor, selectSpot } from '../../store/live/selectors';
import { column, radius, shadow, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Column, Gradient, Icon, Tap, Text } from '../ui';
import { Elapsed } from './Elapsed';

function RestClock({ rest }: { rest: Rest }) {
  return (
    <Text role="timer" aria-label="Rest" variant="secondary" tabular>
      Rest {formatRest(secondsLeft(rest, useTick(rest.endsAt)))}
      {' · '}
    </Text>
  );
}

function Banner() {
  const navigation = useNavigation();
  const editor = useAppSelector(selectEditor);
  const exercise = useAppSelector(selectCurrentExerciseName);
  const hasSetsLeft = useAppSelector((state) => Boolean(selectSpot(state)?.row));
  if (!editor) return null;
  const name = nameOf(editor.draft);
  const next = hasSetsLeft ? `${exercise} next` : exercise ? 'All sets done' : 'No exercises yet';
  return (
    <Tap label={`Resume ${name}`} style={styles.slot} onPress={() => navigation.navigate('LiveWorkout')}>
      <Gradient tone="action" style={styles.banner}>
        <Icon name="barbell" size={22} />
        <Column grow>
          <View style={styles.title}>
            <Text variant="heading" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="heading" tabular>
              {' · '}
              <Elapsed />
            </Text>
          </View>
          <Text variant="secondary" numberOfLines={1}>
            {editor.rest && <RestClock rest={editor.rest} />}
            {next}
          </Text>
        </Column>
        <View style={styles.resume}>
          <Text variant="strong" color="onLight">
            Resume
          </Text>
        </View>
      </Gradient>
    </Tap>
  );
}

/** Gone while another screen covers the tabs, so that it costs a checked set nothing. */
export function MinimisedWorkout() {
  const [isLive, isFocused] = [useIsLive(), useIsFocused()];
  return isLive && isFocused ? <Banner /> : null;
}

const styles = themedStyles((palette) => ({
  slot: { ...column, padding: space.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.sm,
    paddingLeft: 14,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
  title: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  resume: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.text,
  },
}));
