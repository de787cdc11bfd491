import { themedStyles, type ColorRole } from '../../theme';
import { CountBadge } from './CountBadge';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Tap, type TapProps } from './Tap';

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  color?: ColorRole;
  /** `veil` on a coloured header, `clear` inside a card. */
  ground?: ColorRole;
  badge?: number;
}

export function IconButton({ icon, color = 'text', ground = 'card', badge = 0, ...rest }: IconButtonProps) {
  return (
    <Tap {...rest}>
      <IconDisc icon={icon} color={color} ground={ground} />
      <CountBadge count={badge} style={styles.badge} />
    </Tap>
  );
}

const styles = themedStyles(() => ({
  badge: { position: 'absolute', top: -2, right: -2 },
}));
