import { Card, Text } from '@rackmates/mobile/src/components/ui';
import type { ReactNode } from 'react';

export function PanelSection({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children?: ReactNode;
}) {
  return (
    <Card gap="sm">
      <Text variant="overline" color="link">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}
