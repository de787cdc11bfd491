import { Card, ListRow } from '../../../components/ui';
import { useEditorSelector } from './editorContext';
import { useList } from './listContext';

export function WorkoutNote() {
  const note = useEditorSelector((editor) => editor?.draft.note);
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
