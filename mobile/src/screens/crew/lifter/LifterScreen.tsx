import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { EmptyState, Glow, Header, QueryState, Screen, Scroll } from '../../../components/ui';
import { useLifterCard } from '../../../hooks/query/lifters';
import type { ScreenProps } from '../../../navigation/screenTable';
import { LifterOptions } from './LifterOptions';
import { LifterPortrait } from './LifterPortrait';
import { LiveNow } from './LiveNow';
import { RecentPrs } from './RecentPrs';
import { WeekCard } from './WeekCard';

export function LifterScreen({ route }: ScreenProps<'Lifter'>) {
  const query = useLifterCard(route.params.userId);
  const { person, figures } = query.data ?? {};
  const options = person && person.relation !== 'self' && <LifterOptions person={person} />;
  return (
    <Screen header={<Header actions={options} />} backdrop={<Glow tone="action" />}>
      <Scroll>
        <OfflineBanner />
        {query.data === undefined && <QueryState query={query} height={140} />}
        {query.data === null && (
          <EmptyState
            icon="person"
            color="muted"
            title="This lifter isn’t here"
            message="Their card is no longer available."
          />
        )}
        {person && <LifterPortrait person={person} friendsSince={figures?.friendsSince ?? null} />}
        {person?.relation === 'friend' && <LiveNow friend={person} />}
        {figures && <WeekCard week={figures.week} />}
        {figures && <RecentPrs prs={figures.recentPrs} />}
        {figures === null && (
          <EmptyState
            icon="lock-closed"
            color="muted"
            title="For friends only"
            message="Once you’re friends, you’ll see their week, their PRs and their selfies."
          />
        )}
      </Scroll>
    </Screen>
  );
}
