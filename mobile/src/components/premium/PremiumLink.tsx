import { Card, Column, Icon, Row, Tap, Text, type IconName } from '../ui';

interface PremiumLinkProps {
  icon: IconName;
  title: string;
  summary: string;
  locked?: boolean;
  onPress: () => unknown;
}

/** A violet card that leads to a screen. */
export function PremiumLink({ icon, title, summary, locked, onPress }: PremiumLinkProps) {
  return (
    <Tap label={title} accessibilityHint={locked ? 'Needs Premium' : summary} onPress={onPress}>
      <Card tone="premium">
        <Row gap="md">
          <Icon name={icon} size={24} />
          <Column grow>
            <Text variant="heading">{title}</Text>
            <Text variant="secondary" color="onPremium" numberOfLines={3}>
              {summary}
            </Text>
          </Column>
          <Icon name={locked ? 'lock-closed' : 'chevron-forward'} size={18} />
        </Row>
      </Card>
    </Tap>
  );
}
