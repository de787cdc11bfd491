import { Column, Perk, Text } from '../../../components/ui';

/** What is sent and why, shown before the phone's own prompt. */
export function ContactsConsent() {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Text role="heading" variant="title">
          Find lifters you already know
        </Text>
        <Text color="soft">
          Rackmates reads the email addresses in your contacts and sends our server a scrambled copy, to see
          who has an account.
        </Text>
      </Column>
      <Perk
        icon="lock-closed"
        color="link"
        title="Only scrambled addresses"
        detail="Names and numbers never leave your phone"
      />
      <Perk icon="trash" color="gain" title="Nothing is kept" detail="We compare them once and forget them" />
      <Perk
        icon="notifications-off"
        color="record"
        title="Nobody is messaged"
        detail="You choose who gets a request"
      />
      <Text variant="secondary" color="muted">
        People who have your address can find you the same way. You can turn that off in Settings.
      </Text>
    </Column>
  );
}
