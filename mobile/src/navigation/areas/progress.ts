import type { RecordKind } from '@rackmates/core/records/record';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { RecordScreen } from '../../screens/progress/records/RecordScreen';
import { RecordsScreen } from '../../screens/progress/records/RecordsScreen';
import type { ScreenTable } from '../screenTable';

export type ProgressParams = {
  Records: undefined;
  Record: { exerciseId: string; kind?: RecordKind };
  EditProfile: undefined;
};

export const progressScreens: ScreenTable<ProgressParams> = {
  Records: { path: 'records', screen: () => RecordsScreen },
  Record: {
    path: 'records/:exerciseId',
    screen: () => RecordScreen,
    // A drag across the chart scrubs it, so only the screen's edge may swipe back.
    options: { fullScreenGestureEnabled: false },
  },
  EditProfile: { path: 'profile/edit', screen: () => EditProfileScreen },
};
