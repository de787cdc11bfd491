import { toWorkout } from '@rackmates/core/live/conversion';
import { nameOf, rowsOf } from '@rackmates/core/live/draft';
import { digestWorkout } from '@rackmates/core/workouts/digest';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Gradient, IconButton, Tap, Text } from '../../../components/ui';
import { Elapsed } from '../../../components/workout/Elapsed';
import { formatCount } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';
import { useDisplay } from '../../../hooks/useDisplay';
import { edits } from '../../../store/live/editorSlice';
import { column, space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { useEditor, useEditorSelector } from '../editor/editorContext';
import { selectEditorDraft } from '../editor/editorSelectors';
import { useEnding } from './useEnding';

const NARROW_SCREEN = 380;

function Figures() {
  const draft = useDeferredValue(useEditorSelector(selectEditorDraft));
  const digest = useMemo(() => draft && digestWorkout(toWorkout(draft)), [draft]);
  const unit = useUnit();
  const { width } = useDisplay();
  if (!digest || !draft?.blocks.length) return null;
  const { sets, volumeKg } = digest;
  const volume = width < NARROW_SCREEN ? '' : ` · ${formatWeight(volumeKg, unit)}`;
  return ` · ${sets} of ${formatCount(rowsOf(draft).length, 'set')}${volume}`;
}

export function LiveHeader({ onRename, children }: { onRename: () => void; children: ReactNode }) {
  const navigation = useNavigation();
  const { send } = useEditor();
  const { finish } = useEnding();
  const name = useEditorSelector((editor) => editor && nameOf(editor.draft));
  const minimise = async () =>
    (await send(edits.keypadDismissed())) && navigation.navigate('Tabs', undefined, { pop: true });
  return (
    <Gradient tone="action" style={[styles.header, { paddingTop: useSafeAreaInsets().top + space.sm }]}>
      <View style={styles.bar}>
        <IconButton label="Minimise workout" icon="chevron-down" ground="veil" onPress={minimise} />
        <Tap label={`Rename ${name}`} style={styles.words} onPress={onRename}>
          <Text variant="cardTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            <Text variant="secondary" tabular>
              <Elapsed />
            </Text>
            <Figures />
          </Text>
        </Tap>
        <Button small look="light" label="Finish" onPress={finish} />
      </View>
      {children}
    </Gradient>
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
