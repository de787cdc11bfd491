import { Button, FieldError, Icon, Row, Text } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/data/sync';
import { useAppDispatch } from '../../../store/hooks';
import { discardItem, retryItem } from '../../../store/queue/thunks';
import type { Line } from './chatLines';

/** Says why a message of the lifter's own has not gone out. One that is simply on its way needs no word. */
export function Delivery({ line: { id, isWaiting, refusal } }: { line: Line }) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  if (refusal) {
    return (
      <>
        <FieldError message={`Not sent. ${refusal.message}`} />
        <Row>
          <Button
            small
            look="dangerLink"
            title="Discard"
            label="Discard message"
            onPress={() => dispatch(discardItem(id))}
          />
          <Button
            small
            look="link"
            title="Retry"
            label="Retry message"
            onPress={() => dispatch(retryItem(id))}
          />
        </Row>
      </>
    );
  }
  if (!isWaiting || !isOffline) return null;
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={13} color="muted" />
      <Text variant="caption" color="muted">
        Sends when you’re back online
      </Text>
    </Row>
  );
}
