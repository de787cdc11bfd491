import { isOpen, type Block } from '@rackmates/core/live/draft';
import { memo, useDeferredValue, useEffect, useRef, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Tap, Text } from '../../../components/ui';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useDisplay } from '../../../hooks/useDisplay';
import { edits } from '../../../store/live/editorSlice';
import { selectEditorSpot } from '../../../store/live/selectors';
import { column, radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { useEditor, useEditorSelector } from '../editor/editorContext';
import { selectEditorDraft } from '../editor/editorSelectors';

interface ExerciseStripProps {
  onChoose: (blockId: string) => void;
}

interface ExerciseChipProps extends ExerciseStripProps {
  block: Block;
  name: string;
  /** Given to the current exercise's chip. */
  currentRef: Ref<View> | undefined;
}

/** How much of the chip before the current one stays in sight. */
const PEEK = 72;

const ExerciseChip = memo(function ExerciseChip({ block, name, currentRef, onChoose }: ExerciseChipProps) {
  const { send } = useEditor();
  const openRows = block.rows.filter(isOpen);
  const planned = block.rows.length;
  const done = planned - openRows.length;
  const color = currentRef ? 'onLight' : 'text';
  function selectExercise() {
    const [next] = openRows;
    if (next) void send(edits.rowChosen(next.id));
    onChoose(block.id);
  }
  return (
    <Tap label={`Go to ${name}, ${done} of ${planned} sets`} style={styles.target} onPress={selectExercise}>
      <View ref={currentRef} style={[styles.chip, currentRef && styles.current]}>
        <Text variant="label" color={color} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="secondary" color={color} tabular>
          {`${done}/${planned}`}
        </Text>
      </View>
    </Tap>
  );
});

interface ChipListProps extends ExerciseStripProps {
  blocks: Block[];
  currentId: string | undefined;
}

const ChipList = memo(function ChipList({ blocks, currentId, onChoose }: ChipListProps) {
  const exerciseOf = useExerciseLookup();
  const { reducedMotion } = useDisplay();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const currentChip = useRef<View>(null);
  useEffect(() => {
    if (!content.current) return;
    currentChip.current?.measureLayout(content.current, (left) =>
      scroll.current?.scrollTo({ x: Math.max(0, left - PEEK), animated: !reducedMotion }),
    );
  }, [currentId, reducedMotion]);
  return (
    <ScrollView
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={column}
    >
      <View ref={content} collapsable={false} style={styles.chips}>
        {blocks.map((block) => (
          <ExerciseChip
            key={block.id}
            block={block}
            name={exerciseOf(block.exerciseId).name}
            currentRef={block.id === currentId ? currentChip : undefined}
            onChoose={onChoose}
          />
        ))}
      </View>
    </ScrollView>
  );
});

export function ExerciseStrip({ onChoose }: ExerciseStripProps) {
  const draft = useDeferredValue(useEditorSelector(selectEditorDraft));
  const currentId = useDeferredValue(useEditorSelector((editor) => selectEditorSpot(editor)?.block.id));
  return draft && <ChipList blocks={draft.blocks} currentId={currentId} onChoose={onChoose} />;
}

const styles = themedStyles((palette) => ({
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: space.md },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.shade,
  },
  current: { backgroundColor: palette.text },
  name: { maxWidth: 180 },
}));
