import { isOpen, rivalryTitle } from '@rackmates/core/rivalries/rivalry';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { fetchRivalries } from '@rackmates/mobile/src/api/rivalries';
import { Button, Row, Text } from '@rackmates/mobile/src/components/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import { devRivalryRoutes } from '../../server/rivalryContract';
import { appSession, devApi } from '../devApi';
import { PanelSection } from '../PanelSection';

async function openRivalries() {
  const session = await appSession();
  if (!session?.me) return [];
  const rivalries = await fetchRivalries(createApiClient({ baseUrl: devApi.baseUrl, token: session.token }));
  return rivalries.filter(isOpen);
}

export function RivalriesSection() {
  const { data: rivalries = [], refetch } = useQuery({
    queryKey: ['openRivalries'],
    queryFn: openRivalries,
    refetchInterval: 3000,
  });
  const { mutate: closeNow } = useMutation({
    mutationFn: (rivalryId: string) => devApi.call(devRivalryRoutes.closeNow, { params: { rivalryId } }),
    onSettled: () => refetch(),
  });
  if (rivalries.length === 0) return null;
  return (
    <PanelSection title="Rivalries">
      {rivalries.map((rivalry) => {
        const action = rivalry.state === 'active' ? 'End now' : 'Time out';
        return (
          <Row key={rivalry.id} gap="sm">
            <Text grow>{rivalryTitle(rivalry)}</Text>
            <Button
              small
              look="secondary"
              title={action}
              label={`${action}: ${rivalryTitle(rivalry)}`}
              onPress={() => closeNow(rivalry.id)}
            />
          </Row>
        );
      })}
    </PanelSection>
  );
}
