import { Button, Column, Row, Text } from '@rackmates/mobile/src/components/ui';
import { screenLock } from '../../app/standIns/browserKeepAwake';
import { notificationCentre, openNotice } from '../../app/standIns/browserNotifications';
import { PanelSection } from '../PanelSection';
import { useDevState } from '../useDevState';

const NOTICES_SHOWN = 3;

export function NotificationsSection() {
  const { notices } = useDevState(notificationCentre);
  const awake = useDevState(screenLock).held ? ' The screen is being kept awake.' : '';
  return (
    <PanelSection title="Notifications" hint={`What a locked phone would show, and when.${awake}`}>
      {notices.slice(0, NOTICES_SHOWN).map(({ id, at, title, body, path }) => (
        <Row key={id} gap="sm">
          <Column grow>
            <Text variant="label">
              {new Date(at).toLocaleTimeString()} · {title}
            </Text>
            <Text variant="secondary" color="muted">
              {body}
            </Text>
          </Column>
          {path !== undefined && (
            <Button
              small
              look="secondary"
              label={`Open ${title}`}
              title="Open"
              onPress={() => openNotice(path)}
            />
          )}
        </Row>
      ))}
    </PanelSection>
  );
}
