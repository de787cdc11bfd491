import { requiredContext } from '../../../hooks/requiredContext';
import type { IconName } from '../Icon';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves the one button, for something that only needs reading. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  selected?: boolean;
  onPress: () => unknown;
}

export interface Menu {
  title: string;
  subtitle?: string;
  /** `false` leaves an item out. */
  items: (MenuItem | false)[];
}

export interface ToastMessage {
  message: string;
  kind?: 'plain' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export interface Overlays {
  confirm: (question: Question) => Promise<boolean>;
  showMenu: (menu: Menu) => void;
  showToast: (toast: ToastMessage) => void;
  /** Hides the screens from screen readers until the returned function is called. */
  coverApp: () => () => void;
}

export const [OverlayContext, useOverlays] = requiredContext<Overlays>('Overlays');

export const useDialog = (): Pick<Overlays, 'confirm'> => useOverlays();
export const useMenu = () => useOverlays().showMenu;
export const useToast = () => useOverlays().showToast;
