import { ReadOnlyTiles } from '../../components/progress/ReadOnlyTiles';
import { describeSync } from '../../components/sync/describeSync';
import { RestoreBar } from '../../components/sync/RestoreBar';
import {
  Button,
  Card,
  Column,
  Header,
  IconDisc,
  Row,
  Screen,
  Scroll,
  SectionTitle,
  Text,
} from '../../components/ui';
import { useSyncStatus } from '../../hooks/data/sync';
import { useLifetimeTotals } from '../../hooks/data/totals';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncRequested } from '../../store/sync/syncSlice';
import { FailedList } from './FailedList';
import { WaitingList } from './WaitingList';

export function SyncStatusScreen() {
  const dispatch = useAppDispatch();
  const status = useSyncStatus();
  const totals = useLifetimeTotals();
  const isBackingOff = useAppSelector(({ sync }) => sync.hasConnection && sync.server !== 'answering');
  const { icon, color, title, detail } = describeSync(status);
  return (
    <Screen
      header={<Header title="Sync" />}
      footer={
        isBackingOff && <Button icon="refresh" label="Try now" onPress={() => dispatch(syncRequested())} />
      }
    >
      <Scroll>
        <Card gap="md">
          <Row role="status" gap="md">
            <IconDisc icon={icon} color={color} ground="track" size={56} />
            <Column grow gap="xs">
              <Text variant="heading">{title}</Text>
              <Text variant="secondary" color="muted">
                {detail}
              </Text>
            </Column>
          </Row>
          {status.restoring && <RestoreBar {...status.restoring} />}
        </Card>
        <FailedList />
        <WaitingList />
        <SectionTitle title="On this phone" />
        <ReadOnlyTiles metrics={['workouts', 'sets', 'volumeKg']} totals={totals} />
      </Scroll>
    </Screen>
  );
}
