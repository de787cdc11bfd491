import { useCallback } from 'react';
import type { View } from 'react-native';
import { requiredContext } from '../../../hooks/requiredContext';

export type SheetRequest =
  | { kind: 'set'; rowId: string }
  | { kind: 'history' | 'note' | 'rest'; exerciseId: string }
  | { kind: 'order' | 'details' };

export interface ListControls {
  openSheet: (sheet: SheetRequest) => void;
  /** The rows and cards by id, to scroll to. */
  anchors: Map<string, View>;
}

export const [ListContext, useList] = requiredContext<ListControls>('The exercise list');

/** A ref that lets the list scroll to this row or card. */
export function useAnchor(id: string) {
  const { anchors } = useList();
  return useCallback(
    (view: View | null) => void (view ? anchors.set(id, view) : anchors.delete(id)),
    [anchors, id],
  );
}
