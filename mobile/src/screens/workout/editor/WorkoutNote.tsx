import { Card, ListRow } from '../../../components/ui';
import { useList } from './listContext';

export function WorkoutNote({ note }: { note: string }) {
  const { openSheet } = useList();
  return (
    <Card flush>
      <ListRow
        icon="create-outline"
        title="Name and note"
        subtitle={note === '' ? undefined : note}
        onPress={() => openSheet({ kind: 'details' })}
      />
    </Card>
  );
}
