import { ListRow, Notice, SwitchRow } from '../../components/ui';
import { useNotificationPermission } from '../../hooks/query/notificationPermission';
import { useServices } from '../../hooks/useServices';
import { SettingsGroup } from './SettingsGroup';
import { usePreference } from './usePreference';

const ALERTS = [
  { name: 'notifyRest', icon: 'alarm', title: 'Rest is over', subtitle: 'While your phone is locked' },
  { name: 'notifyCheers', icon: 'flame', title: 'Cheers', subtitle: 'From friends, while you train' },
  { name: 'notifyCrew', icon: 'people', title: 'Crew activity', subtitle: 'Requests, likes and comments' },
  { name: 'notifyRivalries', icon: 'trophy', title: 'Rivalries', subtitle: 'Invitations, chat and results' },
] as const;

function AlertSwitch({ name, onTurnOn, ...row }: (typeof ALERTS)[number] & { onTurnOn: () => unknown }) {
  const [on, setOn] = usePreference(name);
  function change(next: boolean) {
    setOn(next);
    if (next) onTurnOn();
  }
  return <SwitchRow {...row} on={on} onChange={change} />;
}

export function AlertSettings() {
  const { notifications } = useServices();
  const { permission, ask } = useNotificationPermission();
  const notice = (permission === 'denied' || permission === 'unasked') && (
    <Notice
      kind={permission === 'denied' ? 'warning' : 'info'}
      icon="notifications-off"
      message="Your phone isn’t showing notifications from Rackmates."
      action={{
        label: 'Allow',
        onPress: permission === 'denied' ? () => notifications.openSettings() : ask,
      }}
    />
  );
  return (
    <SettingsGroup title="Notifications" notice={notice}>
      {ALERTS.map((alert) => (
        <AlertSwitch key={alert.name} {...alert} onTurnOn={ask} />
      ))}
      {notifications.openExactAlarmSettings && (
        <ListRow
          icon="stopwatch"
          title="On-time rest alerts"
          subtitle="Allow alarms, or Android may deliver them late"
          onPress={notifications.openExactAlarmSettings}
        />
      )}
    </SettingsGroup>
  );
}
