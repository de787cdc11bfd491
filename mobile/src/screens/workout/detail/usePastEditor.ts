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
    getEditor: () => store.getState(),
    send(edit) {
      store.dispatch(edit);
      return Promise.resolve(true);
    },
  };
  const subscribe = (listener: () => void) => store.subscribe(listener);
  return { store, controls, subscribe };
}

/** A past workout is edited in a store of its own, so nothing counts until Save and a live workout is left alone. */
export function usePastEditor(workout: Workout) {
  const exerciseOf = useExerciseLookup();
  const [base] = useState(workout);
  const [opened] = useState(() => openEditor(fromWorkout(base, exerciseOf)));
  const [{ store, controls, subscribe }] = useState(() => startEditing(opened));
  const { draft, typing } = useSyncExternalStore(subscribe, controls.getEditor) ?? opened;
  return { base, draft, store, controls, isChanged: draft !== opened.draft || Boolean(typing?.text) };
}
