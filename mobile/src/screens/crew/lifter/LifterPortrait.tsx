import type { Person } from '@rackmates/core/crew/contract';
import { dayOf } from '@rackmates/core/time/day';
import { View } from 'react-native';
import { TierBadge } from '../../../components/tiers/TierBadge';
import { Avatar, Column, Pill, Text } from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { capitalise } from '../../../format/words';
import { space, themedStyles } from '../../../theme';
import { FriendAction } from '../people/FriendAction';

export function LifterPortrait({ person, friendsSince }: { person: Person; friendsSince: number | null }) {
  return (
    <Column centered gap="md" style={styles.portrait}>
      <View>
        <Avatar person={person} size={96} ring="veil" />
        <View style={styles.badge}>
          <TierBadge tier={person.tier} level={person.level} size={42} />
        </View>
      </View>
      <Column style={styles.names}>
        <Text role="heading" variant="figure" centered>
          {person.displayName}
        </Text>
        <Text color="soft" centered>
          @{person.handle} · {capitalise(person.tier)} · Level {person.level}
        </Text>
      </Column>
      {friendsSince === null ? (
        <FriendAction person={person} relation={person.relation} />
      ) : (
        <Pill icon="people" text={`Friends since ${formatDay(dayOf(friendsSince), 'shortMonthYear')}`} />
      )}
    </Column>
  );
}

const styles = themedStyles(() => ({
  portrait: { paddingBottom: space.sm },
  badge: { position: 'absolute', right: -10, bottom: -space.xs },
  names: { alignSelf: 'stretch' },
}));
