import { Icon, Row, Text } from '../../../components/ui';
import { space, themedStyles } from '../../../theme';

export function SupersetTag({ superset }: { superset: number | null }) {
  if (superset === null) return null;
  return (
    <Row gap="xs" style={styles.tag}>
      <Icon name="link" size={14} color="link" />
      <Text variant="overline" color="link">
        Superset {superset + 1}
      </Text>
    </Row>
  );
}

const styles = themedStyles(() => ({
  tag: { paddingTop: space.xs, paddingHorizontal: space.lg },
}));
