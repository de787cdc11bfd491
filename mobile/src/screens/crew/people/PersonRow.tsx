import type { Lifter } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar, Column, Row, Tap, Text } from '../../../components/ui';
import { space, themedStyles } from '../../../theme';

interface PersonRowProps {
  person: Lifter;
  isTraining?: boolean;
  /** Goes at the end, beside the part that opens their card. */
  children: ReactNode;
}

export function PersonRow({ person, isTraining, children }: PersonRowProps) {
  const navigation = useNavigation();
  const detail = isTraining ? 'Training now' : `@${person.handle}`;
  return (
    <Row gap="sm" style={styles.row}>
      <Tap
        label={`${person.displayName}, ${detail}`}
        style={styles.person}
        onPress={() => navigation.navigate('Lifter', { userId: person.id })}
      >
        <Avatar person={person} size={44} ring={isTraining ? 'gain' : undefined} />
        <Column grow>
          <Text variant="strong" numberOfLines={1}>
            {person.displayName}
          </Text>
          <Text variant="secondary" color={isTraining ? 'gain' : 'muted'} numberOfLines={1}>
            {detail}
          </Text>
        </Column>
      </Tap>
      {children}
    </Row>
  );
}

const styles = themedStyles(() => ({
  row: { paddingRight: space.md },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
}));
