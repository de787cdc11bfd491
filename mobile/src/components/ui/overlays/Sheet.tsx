import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { OpenSheet } from './OpenSheet';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Drawn at the app's root, one render late: a form in a sheet keeps its state in its own component. */
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. It is as tall as its content, and scrolls past that. */
export function Sheet(props: SheetProps) {
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}
