import type { ReactNode } from 'react';
import { Column, FormScreen, Glow, Header, Text } from '../../components/ui';
import { space, themedStyles } from '../../theme';

interface AuthStepProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthStep({ title, message, footer, children }: AuthStepProps) {
  return (
    <FormScreen backdrop={<Glow tone="action" x={0.2} />} header={<Header />} footer={footer}>
      <Column gap="sm" style={styles.intro}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="soft">{message}</Text>
      </Column>
      {children}
    </FormScreen>
  );
}

const styles = themedStyles(() => ({
  intro: { marginVertical: space.sm },
}));
