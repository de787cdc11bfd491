import type { Lifter } from '@rackmates/core/users/contract';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Avatar, Row } from '../ui';

const MOST_SHOWN = 3;

/** The first few of some people, overlapping, on a card. */
export function AvatarStack({ people }: { people: Lifter[] }) {
  return (
    <Row>
      {people.slice(0, MOST_SHOWN).map((person, index) => (
        <View key={person.id} style={[styles.rim, index > 0 && styles.overlapping]}>
          <Avatar person={person} size={28} />
        </View>
      ))}
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  rim: { padding: 2, borderRadius: radius.round, backgroundColor: palette.card },
  overlapping: { marginLeft: -space.sm },
}));
