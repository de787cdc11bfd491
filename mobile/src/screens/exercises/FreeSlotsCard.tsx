import { FREE_CUSTOM_EXERCISES } from '@rackmates/core/premium/gates';
import { Button, Card, Column, Row, Text } from '../../components/ui';
import { useCustomSlots } from '../../hooks/exercises/useCustomSlots';
import { usePremium } from '../../hooks/premium/usePremium';

export function FreeSlotsCard() {
  const { isPremium, unlock } = usePremium();
  const { slotsLeft } = useCustomSlots();
  if (isPremium) return null;
  return (
    <Card tone="premium">
      <Row gap="md">
        <Column grow>
          <Text variant="heading">
            {slotsLeft} of {FREE_CUSTOM_EXERCISES} slots left
          </Text>
          <Text variant="secondary" color="onPremium">
            Premium has no limit
          </Text>
        </Column>
        <Button small look="light" label="Upgrade" onPress={() => unlock('customExercises')} />
      </Row>
    </Card>
  );
}
