import type { SetupChange } from '@rackmates/core/sync/change';
import { saveExercise, saveExerciseSettings } from '../exercises/queries';
import { saveSplit } from '../splits/queries';
import { savePreferences } from '../users/preferences';
import type { AccountWrite } from './accountWrite';

export async function applySetupChanges(write: AccountWrite, changes: SetupChange[]): Promise<void> {
  const { tx, user, now, features } = write;
  let movedMuscle = false;
  for (const change of changes) {
    const stamp = write.nextStamp();
    switch (change.kind) {
      case 'exercise':
        if (await saveExercise(tx, user, change, { stamp, now })) movedMuscle = true;
        break;
      case 'exerciseSettings':
        await saveExerciseSettings(tx, user.id, change, stamp);
        break;
      case 'split':
        await saveSplit(tx, user, change, { stamp, now });
        break;
      case 'preferences':
        await savePreferences(tx, user.id, change);
    }
  }
  if (movedMuscle) for (const feature of features) await feature.onExercisesChanged?.(user, write);
}
