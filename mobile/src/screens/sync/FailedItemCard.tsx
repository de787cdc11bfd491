import { Button, Card, Column, ListRow, Notice, Row, useDialog } from '../../components/ui';
import { useAppDispatch } from '../../store/hooks';
import { holdsChange, type QueueItem } from '../../store/queue/queueItem';
import { discardItem, retryItem } from '../../store/queue/thunks';
import { space, themedStyles } from '../../theme';
import { useDescribeWrite } from './useDescribeWrite';

export function FailedItemCard({ item }: { item: QueueItem }) {
  const dispatch = useAppDispatch();
  const { confirm } = useDialog();
  const description = useDescribeWrite()(item.write);

  async function discard() {
    const message = holdsChange(item)
      ? 'It stays on this phone only. It won’t be in your account or on your other phones.'
      : 'It won’t be sent.';
    if (
      await confirm({ title: 'Discard this change?', message, confirmLabel: 'Discard', destructive: true })
    ) {
      dispatch(discardItem(item.id));
    }
  }

  return (
    <Card flush style={styles.card}>
      <ListRow {...description} />
      <Column gap="md" style={styles.body}>
        {item.refusal && <Notice kind="error" message={item.refusal.message} />}
        <Row gap="sm" style={styles.actions}>
          <Button
            small
            look="dangerLink"
            title="Discard"
            label={`Discard ${description.title}`}
            onPress={discard}
          />
          <Button
            small
            icon="refresh"
            title="Retry"
            label={`Retry ${description.title}`}
            onPress={() => dispatch(retryItem(item.id))}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = themedStyles(() => ({
  card: { paddingTop: space.xs },
  body: { paddingHorizontal: space.lg, paddingBottom: space.md },
  actions: { justifyContent: 'flex-end' },
}));
