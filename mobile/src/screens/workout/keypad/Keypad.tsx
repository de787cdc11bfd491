import type { Place } from '@rackmates/core/live/draft';
import { stepOf, type Typing } from '@rackmates/core/live/typing';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, ScreenBackHandler } from '../../../components/ui';
import { decimalMark, formatEntry } from '../../../format/sets';
import { edits } from '../../../store/live/editorSlice';
import { themedStyles } from '../../../theme';
import { useEditor, useEditorSelector } from '../editor/editorContext';
import { selectTypingTarget, selectEditorTyping } from '../editor/editorSelectors';
import { HardwareKeys } from './HardwareKeys';
import { Key } from './Key';
import { KeypadHeading } from './KeypadHeading';
import { keyRows, Tray, useIsShortScreen } from './Tray';
import { useKeypadCommands } from './useKeypadCommands';

interface KeypadProps {
  /** Whether the dock's rep keys are there for Next to go to. */
  hasRepKeys: boolean;
}

const Characters = memo(function Characters({ of, disabled }: { of: string; disabled?: boolean }) {
  const { send } = useEditor();
  return [...of].map((key) => (
    <Key
      key={key}
      label={`Key ${key}`}
      text={key}
      disabled={disabled}
      onPress={() => send(edits.keyPressed(key))}
    />
  ));
});

function OpenKeypad({ typing, hasRepKeys, place }: KeypadProps & { typing: Typing; place: Place }) {
  const { send } = useEditor();
  const { next, done, enter } = useKeypadCommands(place.row, typing, hasRepKeys);
  const dismiss = () => void send(edits.keypadDismissed());
  const row = [keyRows.row, !useIsShortScreen() && styles.tall];
  const step = formatEntry(stepOf(typing));
  return (
    <Tray label="Keypad">
      <ScreenBackHandler onBack={dismiss} />
      <HardwareKeys typing={typing} onEnter={enter} />
      <View style={keyRows.grid}>
        <KeypadHeading place={place} field={typing.field} onDismiss={dismiss} />
        <View style={row}>
          <Characters of="123" />
          <Key
            small
            look="command"
            label={`Plus ${step}`}
            text={`+${step}`}
            onPress={() => send(edits.nudged(1))}
          />
        </View>
        <View style={row}>
          <Characters of="456" />
          <Key
            small
            look="command"
            label={`Minus ${step}`}
            text={`−${step}`}
            onPress={() => send(edits.nudged(-1))}
          />
        </View>
        <View style={row}>
          <Characters of="789" />
          <Key small look="command" label="Next" text="Next" onPress={next} />
        </View>
        <View style={row}>
          <Characters of={decimalMark()} disabled={typing.field === 'reps'} />
          <Characters of="0" />
          <Key label="Backspace" onPress={() => send(edits.erased())}>
            <Icon name="backspace-outline" size={24} />
          </Key>
          <Key small look="primary" label="Done" text="Done" onPress={done} />
        </View>
      </View>
    </Tray>
  );
}

/** Our own keys, so that the system keyboard never covers a set. */
export function Keypad(props: KeypadProps) {
  const [typing, place] = [useEditorSelector(selectEditorTyping), useEditorSelector(selectTypingTarget)];
  return typing && place && <OpenKeypad typing={typing} place={place} {...props} />;
}

const styles = themedStyles(() => ({
  tall: { height: 52 },
}));
