import { Image } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import { PageLink } from '../../components/account/PageLink';
import { Button, Column, Glow, Notice, Perk, Screen, Scroll, Text } from '../../components/ui';
import { useSessionEnding } from '../../hooks/session/useSession';
import { useDisplay } from '../../hooks/useDisplay';
import { space, themedStyles } from '../../theme';
import type { AuthScreenProps } from './authParams';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const ending = useSessionEnding();
  const { top } = useSafeAreaInsets();
  const gap = useDisplay().height < 700 ? space.sm : space.xl;
  const footer = (
    <>
      {ending === 'erased' && <Notice kind="success" message="Your account was deleted." />}
      {ending === 'refused' && (
        <Notice message="You were signed out. Sign in again: your workouts are safe on this phone." />
      )}
      <Button label="Sign in" onPress={() => navigation.navigate('Email')} />
      <Text variant="secondary" color="muted" centered>
        By signing in you accept the <PageLink path="/terms" title="Terms" /> and{' '}
        <PageLink path="/privacy" title="Privacy Policy" />.
      </Text>
    </>
  );
  return (
    <Screen backdrop={<Glow tone="action" x={0.2} />} footer={footer}>
      <Scroll contentContainerStyle={[styles.content, { paddingTop: top + space.lg, gap }]}>
        <Image source={mark} alt="" style={styles.mark} />
        <Column gap="sm" style={{ marginBottom: gap }}>
          <Text role="heading" variant="hero">
            Rackmates
          </Text>
          <Text color="soft" style={styles.tagline}>
            {'Log every set.\nBring your crew.'}
          </Text>
        </Column>
        <Perk icon="flash" color="link" title="Log a set in a tap" detail="Works with no signal at all" />
        <Perk
          icon="trophy"
          color="record"
          title="Records as they happen"
          detail="And they never go backwards"
        />
        <Perk
          icon="people"
          color="gain"
          title="Friends in your corner"
          detail="Cheers, rivalries and a weekly board"
        />
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  content: { justifyContent: 'center', paddingHorizontal: space.xl },
  mark: { width: 76, height: 76 },
  tagline: { fontSize: 20, lineHeight: 28 },
}));
