import { useEffect, useRef, useState } from 'react';

/**
 * Lets one screen await another's result, which route params cannot carry. The asker calls `ask()` and
 * navigates. The opened screen sets its result with `useAnswer()`'s function and goes back; the asker's
 * promise settles when that screen is gone, with `unanswered` if it was closed without one.
 */
export function createScreenRequest<Result>(unanswered: Result) {
  let waiting: ((result: Result) => void) | undefined;

  const ask = () =>
    new Promise<Result>((resolve) => {
      waiting = resolve;
    });

  function useAnswer() {
    const [asker] = useState(() => waiting);
    const result = useRef(unanswered);
    useEffect(() => () => asker?.(result.current), [asker]);
    return (answer: Result) => {
      result.current = answer;
    };
  }

  return { ask, useAnswer };
}
