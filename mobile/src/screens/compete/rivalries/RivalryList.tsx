import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { dueAt, isOpen } from '@rackmates/core/rivalries/rivalry';
import { Fragment } from 'react';
import { EmptyState, QueryState, Scroll, SectionTitle } from '../../../components/ui';
import { useRivalries } from '../../../hooks/query/rivalries';
import { RivalryCard } from './RivalryCard';

const SECTIONS = ['Invitations', 'Active', 'Waiting for rivals', 'Ended'] as const;

function sectionOf({ myStatus, state }: Rivalry): (typeof SECTIONS)[number] {
  if (myStatus === 'invited') return 'Invitations';
  if (state === 'pending') return 'Waiting for rivals';
  return state === 'active' ? 'Active' : 'Ended';
}

const mostPressingFirst = (a: Rivalry, b: Rivalry) =>
  isOpen(a) ? dueAt(a) - dueAt(b) : b.startAt - a.startAt;

export function RivalryList() {
  const query = useRivalries();
  const { data: rivalries } = query;
  return (
    <Scroll>
      {!rivalries && <QueryState query={query} height={132} />}
      {rivalries?.length === 0 && (
        <EmptyState
          icon="flame"
          color="streak"
          title="No rivalries yet"
          message="Race up to nine friends on sessions, volume or one muscle group. The standings move with every set."
        />
      )}
      {SECTIONS.map((section) => {
        const listed =
          rivalries?.filter((rivalry) => sectionOf(rivalry) === section).sort(mostPressingFirst) ?? [];
        return (
          <Fragment key={section}>
            {listed.length > 0 && <SectionTitle title={section} />}
            {listed.map((rivalry) => (
              <RivalryCard key={rivalry.id} rivalry={rivalry} />
            ))}
          </Fragment>
        );
      })}
    </Scroll>
  );
}
