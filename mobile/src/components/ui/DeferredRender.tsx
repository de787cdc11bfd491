import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates off-screen `children` in a low-priority render, after the visible content. */
export function DeferredRender({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
