import { toWorkout } from '@rackmates/core/live/conversion';
import { rowsOf, type Draft } from '@rackmates/core/live/draft';
import { digestWorkout } from '@rackmates/core/workouts/digest';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Gradient, IconButton, Tap, Text } from '../../../components/ui';
import { Elapsed } from '../../../components/workout/Elapsed';
import { formatCount } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';
import { useDisplay } from '../../../hooks/useDisplay';
import { edits } from '../../../store/live/editorSlice';
import { column, space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { useEditor } from '../editor/editorContext';
import { useEnding } from './useEnding';

interface LiveHeaderProps {
  draft: Draft;
  onRename: () => void;
  children: ReactNode;
}

const NARROW_SCREEN = 380;

const Backdrop = memo(function Backdrop() {
  return <Gradient tone="action" style={StyleSheet.absoluteFill} />;
});

const MinimiseButton = memo(function MinimiseButton() {
  const navigation = useNavigation();
  const { send } = useEditor();
  const minimise = async () =>
    (await send(edits.keypadDismissed())) && navigation.navigate('Tabs', undefined, { pop: true });
  return <IconButton label="Minimise workout" icon="chevron-down" ground="veil" onPress={minimise} />;
});

const FinishButton = memo(function FinishButton() {
  return <Button small look="light" label="Finish" onPress={useEnding().finish} />;
});

export function LiveHeader({ draft, onRename, children }: LiveHeaderProps) {
  const unit = useUnit();
  const { name, sets, volumeKg } = digestWorkout(toWorkout(draft));
  const volume = useDisplay().width < NARROW_SCREEN ? '' : ` · ${formatWeight(volumeKg, unit)}`;
  const figures = ` · ${sets} of ${formatCount(rowsOf(draft).length, 'set')}${volume}`;
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + space.sm }]}>
      <Backdrop />
      <View style={styles.bar}>
        <MinimiseButton />
        <Tap label={`Rename ${name}`} style={styles.words} onPress={onRename}>
          <Text variant="cardTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            <Text variant="secondary" tabular>
              <Elapsed since={draft.startedAt} />
            </Text>
            {draft.blocks.length > 0 && figures}
          </Text>
        </Tap>
        <FinishButton />
      </View>
      <View style={column}>{children}</View>
    </View>
  );
}

const styles = themedStyles(() => ({
  header: { paddingBottom: space.xs },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
