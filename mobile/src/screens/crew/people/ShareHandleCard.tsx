import { Button, Card, Column, Row, Text, useToast } from '../../../components/ui';
import { useMe } from '../../../hooks/data/account';
import { useServices } from '../../../hooks/useServices';

export function ShareHandleCard() {
  const { handle } = useMe();
  const { shareText } = useServices();
  const toast = useToast();
  const share = () =>
    shareText(`Train with me on Rackmates. Add me as @${handle}`).catch(() =>
      toast({ kind: 'error', message: 'Couldn’t open sharing. Try again.' }),
    );
  return (
    <Card tone="action">
      <Row spread wrap gap="sm">
        <Column>
          <Text variant="overline" color="onAction">
            Friends find you as
          </Text>
          <Text variant="cardTitle" selectable>
            @{handle}
          </Text>
        </Column>
        <Button
          small
          look="light"
          icon="share-outline"
          title="Share"
          label="Share your handle"
          onPress={share}
        />
      </Row>
    </Card>
  );
}
