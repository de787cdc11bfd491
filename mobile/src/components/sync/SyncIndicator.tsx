import { useNavigation } from '@react-navigation/native';
import { useSyncStatus } from '../../hooks/data/sync';
import { IconButton } from '../ui';
import { describeSync } from './describeSync';

/** It takes a colour only when the lifter has something to do. */
export function SyncIndicator() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { icon, color, title } = describeSync(status);
  return (
    <IconButton
      label={`Sync: ${title}`}
      icon={icon}
      color={color === 'danger' ? color : 'muted'}
      ground="clear"
      badge={status.failed}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
