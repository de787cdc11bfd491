import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountScreens, type AccountParams } from './areas/account';
import { competeScreens, type CompeteParams } from './areas/compete';
import { crewScreens, type CrewParams } from './areas/crew';
import { exercisesScreens, type ExercisesParams } from './areas/exercises';
import { progressScreens, type ProgressParams } from './areas/progress';
import { syncScreens, type SyncParams } from './areas/sync';
import { transferScreens, type TransferParams } from './areas/transfer';
import { workoutScreens, type WorkoutParams } from './areas/workout';
import type { TabParams } from './tabParams';

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & WorkoutParams &
  ExercisesParams &
  ProgressParams &
  SyncParams &
  CrewParams &
  CompeteParams &
  AccountParams &
  TransferParams;

export const stackScreens = {
  ...workoutScreens,
  ...exercisesScreens,
  ...progressScreens,
  ...syncScreens,
  ...crewScreens,
  ...competeScreens,
  ...accountScreens,
  ...transferScreens,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
