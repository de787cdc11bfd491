import type { Lifter } from '@rackmates/core/users/contract';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Avatar, IconDisc, Row, Text } from '../../components/ui';
import { radius, space, themedStyles } from '../../theme';

const MOST_FACES = 4;

/** An avatar, or an outline for someone whose account is gone. */
export function Face({
  lifter,
  ...look
}: { lifter: Lifter | null } & Omit<ComponentProps<typeof Avatar>, 'person'>) {
  return lifter ? (
    <Avatar person={lifter} {...look} />
  ) : (
    <IconDisc icon="person" color="soft" ground="outline" size={look.size} />
  );
}

export function Faces({ lifters, size = 28 }: { lifters: (Lifter | null)[]; size?: number }) {
  return (
    <Row aria-hidden>
      {lifters.slice(0, MOST_FACES).map((lifter, index) => (
        <View key={lifter?.id ?? index} style={[styles.rim, index > 0 && { marginLeft: -size / 4 }]}>
          <Face lifter={lifter} size={size} />
        </View>
      ))}
      {lifters.length > MOST_FACES && (
        <Text variant="label" style={styles.more}>
          +{lifters.length - MOST_FACES}
        </Text>
      )}
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  rim: { borderWidth: 2, borderColor: palette.streak, borderRadius: radius.round },
  more: { marginLeft: space.xs },
}));
