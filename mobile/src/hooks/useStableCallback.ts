import { useCallback, useInsertionEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. For event handlers only. */
export function useStableCallback<Args extends unknown[], Result>(callback: (...args: Args) => Result) {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
