import type { Block } from '@rackmates/core/live/draft';
import type { Editor } from '@rackmates/core/live/editor';
import { applyTyping } from '@rackmates/core/live/typing';
import { useEffect, useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useUnit } from '../../../hooks/data/account';
import { column, space, themedStyles } from '../../../theme';
import { EditorSheet } from '../sheets/EditorSheet';
import { ExerciseCard } from './ExerciseCard';
import { ListContext, type ListControls, type SheetRequest } from './listContext';
import { useListScroll } from './useListScroll';

export interface ListHandle extends Pick<ListControls, 'openSheet'> {
  bringToTop: (blockId: string) => void;
}

interface ExerciseListProps extends Pick<Editor, 'draft' | 'typing'> {
  currentRowId?: string;
  ref?: Ref<ListHandle>;
  /** Goes under the last exercise. */
  children: ReactNode;
}

const holds = (block: Block, rowId: string | undefined) => block.rows.some(({ id }) => id === rowId);

export function ExerciseList({ draft, typing, currentRowId, ref, children }: ExerciseListProps) {
  const unit = useUnit();
  const { scrollRef, contentRef, anchors, onScroll, bringToTop, keepInView } = useListScroll();
  const [height, setHeight] = useState(0);
  const [sheet, openSheet] = useState<SheetRequest | null>(null);
  const list = useMemo(() => ({ openSheet, anchors }), [anchors]);
  useImperativeHandle(ref, () => ({ openSheet, bringToTop }), [bringToTop]);

  // The rows below follow a weight as it is typed.
  const typed = applyTyping(draft, typing);
  const hasMessage = typed === null || typing?.refused;
  const rowInUse = typing?.rowId ?? currentRowId;
  useEffect(() => {
    if (rowInUse && height > 0) keepInView(rowInUse, height);
  }, [rowInUse, hasMessage, height, keepInView]);

  return (
    <ListContext value={list}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={50}
        onScroll={onScroll}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {(typed ?? draft).blocks.map((block) => (
            <ExerciseCard
              key={block.id}
              block={block}
              unit={unit}
              isLive={draft.state === 'live'}
              currentRowId={currentRowId && holds(block, currentRowId) ? currentRowId : null}
              typing={holds(block, typing?.rowId) ? typing : null}
            />
          ))}
          {children}
        </View>
      </ScrollView>
      {sheet && <EditorSheet sheet={sheet} draft={draft} onClose={() => openSheet(null)} />}
    </ListContext>
  );
}

const styles = themedStyles(() => ({
  content: { ...column, gap: space.md, padding: space.md },
}));
