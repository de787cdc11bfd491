import { PortalProvider } from '@gorhom/portal';
import { useMemo, useState, type ReactNode } from 'react';
import { Column } from '../Stack';
import { Dialog } from './Dialog';
import { MenuSheet } from './MenuSheet';
import { OverlayContext, type Menu, type Overlays, type Question, type ToastMessage } from './overlayContext';
import { Toast } from './Toast';

interface OpenQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

/** Draws sheets, menus, dialogs and toasts over its children, in that order. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [[question], setQuestions] = useState<OpenQuestion[]>([]);
  const [menu, setMenu] = useState<Menu | null>(null);
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [covers, setCovers] = useState(0);
  const overlays = useMemo<Overlays>(
    () => ({
      confirm: (asked) => new Promise((resolve) => setQuestions((open) => [...open, { ...asked, resolve }])),
      showMenu: setMenu,
      showToast: setToast,
      coverApp() {
        setCovers((count) => count + 1);
        return () => setCovers((count) => count - 1);
      },
    }),
    [],
  );
  const answer = (confirmed: boolean) => {
    setQuestions((open) => open.filter((other) => other !== question));
    question?.resolve(confirmed);
  };
  return (
    <OverlayContext value={overlays}>
      <PortalProvider>
        {/* Without collapsable={false}, toggling aria-hidden re-parents the native screen stack. */}
        <Column grow collapsable={false} aria-hidden={covers > 0}>
          {children}
        </Column>
      </PortalProvider>
      {menu && <MenuSheet key={menu.title} menu={menu} onClose={() => setMenu(null)} />}
      {question && <Dialog question={question} onAnswer={answer} />}
      {toast && <Toast toast={toast} onDone={setToast} />}
    </OverlayContext>
  );
}
