import { usePremium } from '../../hooks/premium/usePremium';
import { Button, Card, Column, IconDisc, Row, Text } from '../ui';

/** Stands where the free window hides something, so that nothing is ever left out in silence. */
export function LockedHistory({ title, message }: { title: string; message: string }) {
  const { unlock } = usePremium();
  return (
    <Card tone="premium" gap="md">
      <Row gap="md">
        <IconDisc icon="lock-closed" color="text" ground="veil" />
        <Column grow>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="secondary" color="onPremium">
            {message}
          </Text>
        </Column>
      </Row>
      <Button small look="light" label="Unlock all history" onPress={() => unlock('history')} />
    </Card>
  );
}
