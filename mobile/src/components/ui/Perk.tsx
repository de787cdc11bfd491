import type { ColorRole } from '../../theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface PerkProps {
  icon: IconName;
  color: ColorRole;
  title: string;
  detail: string;
}

/** One reason to go on, as on Sign-in and the Paywall. */
export function Perk({ icon, color, title, detail }: PerkProps) {
  return (
    <Row gap="md">
      <IconDisc icon={icon} color={color} ground="track" />
      <Column grow>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
