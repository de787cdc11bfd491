import { useIsFocused } from '@react-navigation/native';
import { useBackButton } from '../../hooks/useBackButton';

interface ScreenBackHandlerProps {
  onBack: () => void;
}

function BackListener({ onBack }: ScreenBackHandlerProps) {
  useBackButton(onBack);
  return null;
}

/** Handles Android's back button while the enclosing screen has focus. */
export function ScreenBackHandler({ onBack }: ScreenBackHandlerProps) {
  return useIsFocused() ? <BackListener onBack={onBack} /> : null;
}
