import type { Gain } from '@rackmates/core/records/gains';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { StorageNotice } from '../../../components/sync/StorageNotice';
import { useIsLive } from '../../../hooks/workout/useLiveStatus';
import { useAppStore } from '../../../store/hooks';
import { themedStyles } from '../../../theme';
import { EditorProvider } from '../editor/editorContext';
import { ExerciseList, type ListHandle } from '../editor/ExerciseList';
import { useIsShortScreen } from '../keypad/Tray';
import { Celebration } from './Celebration';
import { ExerciseStrip } from './ExerciseStrip';
import { LiveFooter } from './LiveFooter';
import { LiveHeader } from './LiveHeader';
import { LiveKeys } from './LiveKeys';
import { useLiveControls } from './useLiveControls';

/** The workout was discarded, timed out or ended on another phone. */
function GoBackOnFocus() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}

const LiveWorkout = memo(function LiveWorkout() {
  const isShortScreen = useIsShortScreen();
  const list = useRef<ListHandle>(null);
  return (
    <>
      <LiveHeader onRename={() => list.current?.openSheet({ kind: 'details' })}>
        {!isShortScreen && <ExerciseStrip onChoose={(blockId) => list.current?.bringToTop(blockId)} />}
      </LiveHeader>
      <StorageNotice />
      <ExerciseList ref={list} isLive>
        <LiveFooter />
      </ExerciseList>
      <LiveKeys />
    </>
  );
});

export function LiveWorkoutScreen() {
  const store = useAppStore();
  const isLive = useIsLive();
  const [gain, celebrate] = useState<Gain | null>(null);
  const controls = useLiveControls(celebrate);
  return (
    <View style={styles.screen}>
      <EditorProvider store={store} controls={controls}>
        {isLive ? <LiveWorkout /> : <GoBackOnFocus />}
      </EditorProvider>
      {gain && <Celebration gain={gain} onDone={celebrate} />}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
