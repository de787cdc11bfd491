import type { ReactNode } from 'react';
import { Column, ListGroup, Text } from '../../components/ui';
import { space, themedStyles } from '../../theme';

interface SettingsGroupProps {
  title: string;
  notice?: ReactNode;
  children: ReactNode;
}

export function SettingsGroup({ title, notice, children }: SettingsGroupProps) {
  return (
    <Column gap="sm" style={styles.group}>
      <Text role="heading" variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {notice}
      <ListGroup>{children}</ListGroup>
    </Column>
  );
}

const styles = themedStyles(() => ({
  group: { marginTop: space.sm },
  title: { marginLeft: space.lg },
}));
