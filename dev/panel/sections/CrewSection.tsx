import { Button } from '@rackmates/mobile/src/components/ui';
import { fireLocalPush } from '../../app/standIns/localPush';
import { PanelSection } from '../PanelSection';

const fire = () =>
  fireLocalPush({
    topic: 'crew',
    title: 'Your crew is waiting',
    body: 'Sent from the dev panel',
    path: '/friends',
  });

export function CrewSection() {
  return (
    <PanelSection
      title="Crew"
      hint="@ines, @theo, @mika, @omar and @lou train by themselves. They accept requests, cheer 20 s into your workout, and like and comment on your selfies."
    >
      <Button small look="secondary" label="Fire a push message" onPress={fire} />
    </PanelSection>
  );
}
