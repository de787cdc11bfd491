import type { Typing } from '@rackmates/core/live/typing';
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { edits } from '../../../store/live/editorSlice';
import { themedStyles } from '../../../theme';
import { useEditor } from '../editor/editorContext';

interface HardwareKeysProps {
  typing: Typing;
  /** Goes from the weight to the reps, and logs the set from there. */
  onEnter: () => unknown;
}

/** An unseen input behind the keypad. It hears a hardware keyboard, and never raises the system's. */
export function HardwareKeys({ typing, onEnter }: HardwareKeysProps) {
  const { send } = useEditor();
  const input = useRef<TextInput>(null);
  // A tap on one of our keys can take the focus away.
  useEffect(() => input.current?.focus(), [typing]);

  function handleKey(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    if (key === 'Escape') void send(edits.keypadDismissed());
    if (key === 'Backspace' && typing.text === null) void send(edits.erased());
    if (key === 'Tab' && typing.field === 'load') {
      event.preventDefault();
      onEnter();
    }
  }

  return (
    <TextInput
      ref={input}
      aria-label="Typed number"
      inputMode="none"
      autoCorrect={false}
      blurOnSubmit={false}
      value={typing.text ?? ''}
      style={[StyleSheet.absoluteFill, styles.unseen]}
      onChangeText={(text) => void send(edits.textTyped(text))}
      onKeyPress={handleKey}
      onSubmitEditing={onEnter}
    />
  );
}

const styles = themedStyles(() => ({
  unseen: { opacity: 0, pointerEvents: 'none' },
}));
