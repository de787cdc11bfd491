import { reasonFor } from '@rackmates/mobile/src/api/ApiError';
import { exchangeCode, requestCode } from '@rackmates/mobile/src/api/auth';
import { Avatar, Notice, Row, Tap, Text } from '@rackmates/mobile/src/components/ui';
import { saveSession } from '@rackmates/mobile/src/storage/savedSession';
import { useMutation } from '@tanstack/react-query';
import { browserSecrets } from '../../app/standIns/browserSecrets';
import { SAMPLE_PEOPLE } from '../../sampleCrew/people';
import { codeIn } from '../../server/mailedCode';
import { devApi, newestMail } from '../devApi';
import { PanelSection } from '../PanelSection';

/** Does what a lifter would: asks for a code, reads the mail and enters it. False if the account was deleted. */
async function signInAs(email: string): Promise<boolean> {
  await requestCode(devApi, email);
  const { token, me } = await exchangeCode(devApi, { email, code: codeIn((await newestMail(email))?.text) });
  if (!me) return false;
  await saveSession(browserSecrets, { token, me });
  location.assign('/');
  return true;
}

export function AccountsSection() {
  const signIn = useMutation({ mutationFn: signInAs });
  return (
    <PanelSection title="Sample accounts">
      <Row>
        {Object.values(SAMPLE_PEOPLE).map((person) => (
          <Tap
            key={person.handle}
            label={`Be ${person.displayName}`}
            style={{ flex: 1, alignItems: 'center', gap: 2 }}
            onPress={() => signIn.mutate(person.email)}
          >
            <Avatar person={person} />
            <Text variant="label">{person.displayName}</Text>
            <Text variant="caption" color={person.premium ? 'premiumBright' : 'muted'}>
              {person.premium ? 'Premium' : 'Free'}
            </Text>
          </Tap>
        ))}
      </Row>
      {signIn.error && <Notice kind="error" message={reasonFor(signIn.error)} />}
      {signIn.data === false && (
        <Notice message="That account was deleted. Drop the database to seed it again." />
      )}
    </PanelSection>
  );
}
