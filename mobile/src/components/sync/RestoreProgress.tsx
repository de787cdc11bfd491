import { useIsOffline } from '../../hooks/data/sync';
import { useAppSelector } from '../../store/hooks';
import { selectRestoring } from '../../store/sync/selectors';
import { Card, Column, IconDisc, Row, Text } from '../ui';
import { RestoreBar } from './RestoreBar';

/** Shows on a new phone until its history is complete. */
export function RestoreProgress() {
  const restoring = useAppSelector(selectRestoring);
  const isOffline = useIsOffline();
  if (!restoring) return null;
  return (
    <Card gap="md">
      <Row gap="md">
        <IconDisc icon="cloud-download" ground="actionTint" />
        <Column grow>
          <Text variant="strong">Restoring your training</Text>
          <Text variant="secondary" color="muted">
            {isOffline ? 'It carries on when you’re back online.' : 'You can train meanwhile.'}
          </Text>
        </Column>
      </Row>
      <RestoreBar {...restoring} />
    </Card>
  );
}
