import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as of the last render in which the screen had focus, or as of mount before its first focus. */
export function useLastFocusedValue<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return lastValue;
}
