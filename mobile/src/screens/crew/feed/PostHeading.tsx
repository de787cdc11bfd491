import type { Lifter } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Column, IconButton, Row, Tap, Text } from '../../../components/ui';
import { space, themedStyles, TOUCH_TARGET } from '../../../theme';

interface PostHeadingProps {
  author: Lifter;
  detail: string;
  onOptions: () => void;
}

export function PostHeading({ author, detail, onOptions }: PostHeadingProps) {
  const navigation = useNavigation();
  return (
    <Row style={styles.heading}>
      <Tap
        label={`${author.displayName}, ${detail}`}
        style={styles.author}
        onPress={() => navigation.navigate('Lifter', { userId: author.id })}
      >
        <Avatar person={author} />
        <Column grow>
          <Text variant="strong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        </Column>
      </Tap>
      <IconButton
        label="Post options"
        icon="ellipsis-horizontal"
        color="muted"
        ground="clear"
        onPress={onOptions}
      />
    </Row>
  );
}

const styles = themedStyles(() => ({
  heading: { paddingLeft: 14, paddingRight: space.xs, paddingVertical: 10 },
  author: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
}));
