import { useAppSelector } from '../../store/hooks';
import { Notice } from '../ui';

export function StorageNotice() {
  if (!useAppSelector((state) => state.sync.cannotSave)) return null;
  return <Notice kind="error" message="This phone can’t save. Free up some space and keep Rackmates open." />;
}
