import { Button, Column, EmptyState } from '@rackmates/mobile/src/components/ui';
import { palette } from '@rackmates/mobile/src/theme';
import { useEffect, useState, type ReactNode } from 'react';

/** A phone runs one copy of the app, and its storage relies on that. So the newest tab takes over. */
export function SoleTab({ children }: { children: ReactNode }) {
  const [replaced, setReplaced] = useState(false);
  useEffect(() => {
    const tabs = new BroadcastChannel('rackmates-tabs');
    tabs.onmessage = () => setReplaced(true);
    tabs.postMessage('opened');
    return () => tabs.close();
  }, []);
  if (!replaced) return children;
  return (
    <Column grow centered style={{ backgroundColor: palette.page }}>
      <EmptyState
        icon="browsers"
        title="Rackmates is open in another tab"
        message="One browser profile is one phone. For a second phone, open a private window."
      >
        <Button small label="Use it here" onPress={() => location.reload()} />
      </EmptyState>
    </Column>
  );
}
