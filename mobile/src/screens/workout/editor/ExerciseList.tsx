import type { Editor } from '@rackmates/core/live/editor';
import { useEffect, useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useUnit } from '../../../hooks/data/account';
import { selectEditorSpot } from '../../../store/live/selectors';
import { column, space, themedStyles } from '../../../theme';
import { EditorSheet } from '../sheets/EditorSheet';
import { useEditorSelector } from './editorContext';
import { ExerciseCard } from './ExerciseCard';
import { ListContext, type ListControls, type SheetRequest } from './listContext';
import { useListScroll } from './useListScroll';
import { selectEditorTyping, useOutline } from './editorSelectors';

export interface ListHandle extends Pick<ListControls, 'openSheet'> {
  bringToTop: (blockId: string) => void;
}

interface ExerciseListProps {
  isLive: boolean;
  ref?: Ref<ListHandle>;
  /** Goes under the last exercise. */
  children: ReactNode;
}

function selectActiveRowId(editor: Editor | null) {
  if (editor?.typing) return editor.typing.rowId;
  return editor?.draft.state === 'live' ? (selectEditorSpot(editor)?.row?.id ?? editor.cursor) : null;
}

interface ActiveRowScrollerProps {
  height: number;
  keepInView: (rowId: string, height: number) => void;
}

/** Also depends on `typing`, because a validation message increases the row's height. */
function ActiveRowScroller({ height, keepInView }: ActiveRowScrollerProps) {
  const typing = useEditorSelector(selectEditorTyping);
  const rowId = useEditorSelector(selectActiveRowId);
  useEffect(() => {
    if (rowId && height > 0) keepInView(rowId, height);
  }, [rowId, typing, height, keepInView]);
  return null;
}

export function ExerciseList({ isLive, ref, children }: ExerciseListProps) {
  const unit = useUnit();
  const blocks = useOutline();
  const { scrollRef, contentRef, anchors, onScroll, bringToTop, keepInView } = useListScroll();
  const [height, setHeight] = useState(0);
  const [sheet, openSheet] = useState<SheetRequest | null>(null);
  const list = useMemo(() => ({ openSheet, anchors }), [anchors]);
  useImperativeHandle(ref, () => ({ openSheet, bringToTop }), [bringToTop]);
  return (
    <ListContext value={list}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={50}
        onScroll={onScroll}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={styles.list}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {blocks.map((block) => (
            <ExerciseCard key={block.id} block={block} unit={unit} isLive={isLive} />
          ))}
          {children}
        </View>
      </ScrollView>
      <ActiveRowScroller height={height} keepInView={keepInView} />
      {sheet && <EditorSheet sheet={sheet} onClose={() => openSheet(null)} />}
    </ListContext>
  );
}

const styles = themedStyles((palette) => ({
  list: { flex: 1, backgroundColor: palette.page },
  // In a column, browsers lay out `content` twice, so a change in one row would lay out every card again.
  container: { flexDirection: 'row', justifyContent: 'center' },
  content: { ...column, gap: space.md, padding: space.md },
}));
