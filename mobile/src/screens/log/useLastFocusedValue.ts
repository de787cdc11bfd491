import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as of the last render in which the screen had focus, or undefined before its first focus. */
export function useLastFocusedValue<Value extends object>(value: Value): Value | undefined {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(isFocused ? value : undefined);
  if (isFocused && value !== lastValue) setLastValue(value);
  return lastValue;
}
