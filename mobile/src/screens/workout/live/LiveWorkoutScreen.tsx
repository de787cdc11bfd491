import { isOpen, type Block } from '@rackmates/core/live/draft';
import type { Gain } from '@rackmates/core/records/gains';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { StorageNotice } from '../../../components/sync/StorageNotice';
import { useAppSelector } from '../../../store/hooks';
import { edits } from '../../../store/live/editorSlice';
import { selectEditor, selectSpot } from '../../../store/live/selectors';
import { themedStyles } from '../../../theme';
import { Dock } from '../dock/Dock';
import { EditorContext } from '../editor/editorContext';
import { ExerciseList, type ListHandle } from '../editor/ExerciseList';
import { Keypad } from '../keypad/Keypad';
import { useIsShortScreen } from '../keypad/Tray';
import { Celebration } from './Celebration';
import { ExerciseStrip } from './ExerciseStrip';
import { LiveFooter } from './LiveFooter';
import { LiveHeader } from './LiveHeader';
import { useLiveControls } from './useLiveControls';

/** The workout was discarded, timed out or ended on another phone. */
function NothingLive() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <View style={styles.screen} />;
}

export function LiveWorkoutScreen() {
  const editor = useAppSelector(selectEditor);
  const spot = useAppSelector(selectSpot);
  const [gain, celebrate] = useState<Gain | null>(null);
  const [isFolded, setIsFolded] = useState(false);
  const controls = useLiveControls(celebrate);
  const isShortScreen = useIsShortScreen();
  const list = useRef<ListHandle>(null);
  const goTo = useCallback(
    (block: Block) => {
      const row = block.rows.find(isOpen);
      if (row) void controls.send(edits.rowChosen(row.id));
      list.current?.bringToTop(block.id);
    },
    [controls],
  );

  if (!editor) return <NothingLive />;
  const { draft, typing } = editor;
  const isEmpty = draft.blocks.length === 0;
  return (
    <EditorContext value={controls}>
      <View style={styles.screen}>
        <LiveHeader draft={draft} onRename={() => list.current?.openSheet({ kind: 'details' })}>
          {!isEmpty && !isShortScreen && (
            <ExerciseStrip blocks={draft.blocks} currentBlockId={spot?.block.id} onChoose={goTo} />
          )}
        </LiveHeader>
        <StorageNotice />
        <ExerciseList ref={list} draft={draft} typing={typing} currentRowId={spot?.row?.id}>
          <LiveFooter isEmpty={isEmpty} note={draft.note} />
        </ExerciseList>
        {typing ? (
          <Keypad draft={draft} typing={typing} hasRepKeys={!isFolded} />
        ) : (
          spot && <Dock draft={draft} spot={spot} isFolded={isFolded} onFold={setIsFolded} />
        )}
        {gain && <Celebration gain={gain} onDone={celebrate} />}
      </View>
    </EditorContext>
  );
}

const styles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
