import { useAnnouncement } from '../../hooks/useAnnouncement';
import { palette, radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const KINDS = {
  info: { icon: 'information-circle', color: 'link', ground: 'actionTint' },
  success: { icon: 'checkmark-circle', color: 'gain', ground: 'doneTint' },
  warning: { icon: 'warning', color: 'record', ground: 'recordTint' },
  error: { icon: 'alert-circle', color: 'danger', ground: 'dangerTint' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** A line that stays on the page for as long as it is true. */
export function Notice({ kind = 'info', icon, message, action }: NoticeProps) {
  const look = KINDS[kind];
  useAnnouncement(kind === 'error' ? message : undefined);
  return (
    <Row
      role={kind === 'error' ? 'alert' : 'status'}
      gap="sm"
      style={[styles.notice, { backgroundColor: palette[look.ground] }]}
    >
      <Icon name={icon ?? look.icon} size={18} color={look.color} />
      <Text variant="secondary" grow style={styles.message}>
        {message}
      </Text>
      {action && <Button small look="link" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = themedStyles(() => ({
  notice: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, borderRadius: radius.field },
  message: { paddingVertical: 10 },
  action: { minWidth: TOUCH_TARGET, paddingHorizontal: space.xs },
}));
