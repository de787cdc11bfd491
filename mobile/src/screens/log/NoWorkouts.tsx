import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../components/ui';
import { useSyncStatus } from '../../hooks/data/sync';

export function NoWorkouts() {
  const navigation = useNavigation();
  // On a new phone the workouts are on their way, and saying that there are none would read as a loss.
  if (useSyncStatus().restoring) return null;
  return (
    <EmptyState
      icon="barbell"
      title="No workouts yet – start your first"
      message="Coming from Strong, Hevy or FitNotes? Bring your history and records along."
    >
      <Button
        small
        look="secondary"
        icon="download-outline"
        label="Import workouts"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
