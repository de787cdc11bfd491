import { EmptyState, QueryState } from '../../../components/ui';
import type { Crew } from '../../../hooks/query/crew';
import { useLifterSearch } from '../../../hooks/query/lifters';
import { PeopleSection } from './PeopleSection';
import { ShareHandleCard } from './ShareHandleCard';

export function SearchResults({ handle, crew }: { handle: string; crew: Crew | undefined }) {
  const search = useLifterSearch(handle);
  const people = search.data ?? [];
  if (people.length > 0 && !search.isPaused)
    return <PeopleSection title="Lifters" people={people} crew={crew} />;
  if (!search.data || search.isPlaceholderData) return <QueryState query={search} height={64} />;
  return (
    <>
      <EmptyState
        icon="search"
        color="muted"
        title="Nobody else has that handle"
        message="Check the spelling, or send them yours."
      />
      <ShareHandleCard />
    </>
  );
}
