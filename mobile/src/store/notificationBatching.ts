import { isAction, SHOULD_AUTOBATCH, type AutoBatchOptions, type Middleware } from '@reduxjs/toolkit';
import type { Signal } from '../services/signals/signal';
import { edits } from './live/editorSlice';

/** Runs `callback` in the next task, or when `foreground` changes, because timers stop in the background. */
function deferToNextTask(callback: () => void, foreground: Signal) {
  const timer = setTimeout(runCallback);
  const unsubscribe = foreground.subscribe(runCallback);
  function runCallback() {
    clearTimeout(timer);
    unsubscribe();
    callback();
  }
}

/**
 * Notifies subscribers once per batch of actions, in a microtask. A batch that starts with `rowChecked` notifies
 * in the next task instead, so that the checked row, which re-renders itself, is painted before all other work.
 */
export function createNotificationBatching(foreground: Signal) {
  let isRowCheck = false;
  const middleware: Middleware = () => (next) => (action) => {
    isRowCheck = edits.rowChecked.match(action);
    return next(isAction(action) ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action);
  };
  const autoBatch: AutoBatchOptions = {
    type: 'callback',
    queueNotification: (notify) =>
      isRowCheck ? deferToNextTask(notify, foreground) : queueMicrotask(notify),
  };
  return { middleware, autoBatch };
}
