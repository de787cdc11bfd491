import { normalHandle } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { reasonFor } from '../../api/ApiError';
import { Button, Field, FormScreen, Header, ListGroup, ListRow, Notice, Text } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { useMe } from '../../hooks/data/account';
import { useLifetimeTotals } from '../../hooks/data/totals';
import { useDeleteAccount } from './useDeleteAccount';

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const { handle } = useMe();
  const { workouts } = useLifetimeTotals();
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState('');

  const footer = (
    <>
      <Field
        label={`Type ${handle} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
        error={deletion.error ? reasonFor(deletion.error) : undefined}
      />
      <Button
        look="danger"
        label="Delete my account"
        disabled={normalHandle(typed) !== handle}
        busy={deletion.isPending}
        onPress={deletion.deleteAccount}
      />
    </>
  );

  return (
    <FormScreen header={<Header title="Delete account" />} footer={footer}>
      <Text color="soft">
        All of this is deleted at once, and you’re signed out on every device. It can’t be undone.
      </Text>
      <Notice
        kind="warning"
        message="Store billing continues after deletion. Cancel any subscription first."
        action={{ label: 'Manage', onPress: () => navigation.navigate('Subscription') }}
      />
      <ListGroup>
        <ListRow
          icon="barbell"
          title={workouts > 0 ? formatCount(workouts, 'workout') : 'Your training'}
          subtitle="With every set, record and split"
        />
        <ListRow icon="images" title="Photos and comments" subtitle="Everything that you posted" />
        <ListRow icon="people" title="Friends and rivalries" subtitle="Past results show “Former member”" />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="share"
          color="link"
          title="Export your training first"
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
    </FormScreen>
  );
}
