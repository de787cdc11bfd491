import { MAX_MESSAGE } from '@rackmates/core/rivalries/rivalry';
import { useState } from 'react';
import { Composer } from '../../../components/ui';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../store/hooks';
import { queueMessage } from '../../../store/queue/thunks';

export function ChatComposer({ rivalryId }: { rivalryId: string }) {
  const dispatch = useAppDispatch();
  const { newId } = useServices();
  const [draft, setDraft] = useState('');
  useLeaveGuard(draft.trim() !== '');
  const send = (body: string) => {
    dispatch(queueMessage({ id: newId(), rivalryId, body }));
    setDraft('');
  };
  return (
    <Composer label="Message" value={draft} maxLength={MAX_MESSAGE} onChangeText={setDraft} onSend={send} />
  );
}
