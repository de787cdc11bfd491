import type { Rivalry } from '@rackmates/core/rivalries/contract';
import type { Lifter } from '@rackmates/core/users/contract';
import type { ReactNode } from 'react';
import { Button, Column, FormScreen, Glow, Notice } from '../../../components/ui';
import { EndDayField } from './EndDayField';
import { InviteesField } from './InviteesField';
import { MetricField } from './MetricField';
import { useRivalryForm } from './useRivalryForm';

interface RivalryFormProps {
  header: ReactNode;
  friends: Lifter[];
  /** The rivalry that this one is a rematch of. */
  earlier: Rivalry | undefined;
}

export function RivalryForm({ header, friends, earlier }: RivalryFormProps) {
  const { control, today, submit, isSubmitting, failure } = useRivalryForm(friends, earlier);
  const footer = (
    <Column gap="sm">
      {failure !== undefined && <Notice kind="error" message={failure} />}
      <Button icon="flame" label="Send challenge" busy={isSubmitting} onPress={submit} />
    </Column>
  );
  return (
    <FormScreen header={header} footer={footer} backdrop={<Glow tone="rivalry" x={0.9} />}>
      <MetricField control={control} />
      <EndDayField control={control} today={today} />
      <InviteesField control={control} friends={friends} />
    </FormScreen>
  );
}
