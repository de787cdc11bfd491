import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../components/ui/overlays/overlayContext';

/** Asks before a screen with unsaved input is left. Call the result after saving, to leave unasked. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const dialog = useDialog();
  const saved = useRef(false);
  const mayLeave = async () =>
    saved.current ||
    dialog.confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void mayLeave().then((leave) => leave && navigation.dispatch(data.action));
  });
  return () => {
    saved.current = true;
  };
}
