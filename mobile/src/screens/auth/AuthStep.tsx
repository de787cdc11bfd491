import type { ReactNode } from 'react';
import { Column, Glow, Header, Screen, Scroll, Text } from '../../components/ui';
import { space, themedStyles } from '../../theme';

interface AuthStepProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthStep({ title, message, footer, children }: AuthStepProps) {
  return (
    <Screen hasFields backdrop={<Glow tone="action" x={0.2} />} header={<Header />} footer={footer}>
      <Scroll>
        <Column gap="sm" style={styles.intro}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="soft">{message}</Text>
        </Column>
        {children}
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  intro: { marginVertical: space.sm },
}));
