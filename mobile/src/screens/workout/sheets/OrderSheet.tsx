import type { Draft } from '@rackmates/core/live/draft';
import { Column, IconButton, Row, Sheet, Text } from '../../../components/ui';
import { useExerciseLookup } from '../../../hooks/data/account';
import { edits } from '../../../store/live/editorSlice';
import { useEditor } from '../editor/editorContext';

export function OrderSheet({ draft: { blocks }, onClose }: { draft: Draft; onClose: () => void }) {
  const { send } = useEditor();
  const exerciseOf = useExerciseLookup();
  return (
    <Sheet title="Reorder exercises" onClose={onClose}>
      {blocks.map(({ id: blockId, exerciseId, superset }, index) => {
        const { name } = exerciseOf(exerciseId);
        const move = (by: -1 | 1) => () => send(edits.blockMoved({ blockId, by }));
        return (
          <Row key={blockId} gap="sm">
            <Column grow>
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
              {superset !== null && (
                <Text variant="secondary" color="link">
                  Superset {superset + 1}
                </Text>
              )}
            </Column>
            <IconButton
              label={`Move ${name} up`}
              icon="arrow-up"
              ground="field"
              disabled={index === 0}
              onPress={move(-1)}
            />
            <IconButton
              label={`Move ${name} down`}
              icon="arrow-down"
              ground="field"
              disabled={index === blocks.length - 1}
              onPress={move(1)}
            />
          </Row>
        );
      })}
    </Sheet>
  );
}
