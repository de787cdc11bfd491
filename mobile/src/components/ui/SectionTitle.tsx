import { space, themedStyles } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';

export function SectionTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row spread wrap style={styles.row}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = themedStyles(() => ({
  row: { marginTop: space.xs, columnGap: space.md },
}));
