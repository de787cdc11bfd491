import { useState } from 'react';
import { Dock } from '../dock/Dock';
import { useEditorSelector } from '../editor/editorContext';
import { selectEditorTyping, useOutline } from '../editor/editorSelectors';
import { Keypad } from '../keypad/Keypad';

/** The bottom input area: the keypad while a field has focus, otherwise the dock. */
export function LiveKeys() {
  const isTyping = useEditorSelector((editor) => selectEditorTyping(editor) !== null);
  const hasExercises = useOutline().length > 0;
  const [isFolded, setIsFolded] = useState(false);
  if (isTyping) return <Keypad hasRepKeys={!isFolded} />;
  return hasExercises && <Dock isFolded={isFolded} onFold={setIsFolded} />;
}
