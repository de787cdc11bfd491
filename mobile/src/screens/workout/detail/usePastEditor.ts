import { fromWorkout } from '@rackmates/core/live/conversion';
import { openEditor, type Editor } from '@rackmates/core/live/editor';
import type { Workout } from '@rackmates/core/workouts/workout';
import { configureStore } from '@reduxjs/toolkit';
import { useState, useSyncExternalStore } from 'react';
import { useExerciseLookup } from '../../../hooks/data/account';
import { editorReducer } from '../../../store/live/editorSlice';
import type { EditorControls } from '../editor/editorContext';

function startEditing(opened: Editor) {
  const store = configureStore({ reducer: editorReducer, preloadedState: opened, devTools: false });
  const controls: EditorControls = {
    current: () => store.getState(),
    send(edit) {
      store.dispatch(edit);
      return Promise.resolve(true);
    },
  };
  const subscribe = (listener: () => void) => store.subscribe(listener);
  return { opened, controls, subscribe };
}

/** A past workout is edited in a store of its own, so nothing counts until Save and a live workout is left alone. */
export function usePastEditor(workout: Workout) {
  const exerciseOf = useExerciseLookup();
  const [base] = useState(workout);
  const [{ opened, controls, subscribe }] = useState(() =>
    startEditing(openEditor(fromWorkout(base, exerciseOf))),
  );
  const { draft, typing } = useSyncExternalStore(subscribe, controls.current) ?? opened;
  return { base, draft, typing, controls, isChanged: draft !== opened.draft || Boolean(typing?.text) };
}
