import type { Person } from '@rackmates/core/crew/contract';
import type { Relation } from '@rackmates/core/crew/friendship';
import type { Lifter } from '@rackmates/core/users/contract';
import { useState } from 'react';
import { Button, ListGroup, SectionTitle } from '../../../components/ui';
import type { Crew } from '../../../hooks/query/crew';
import { FriendAction } from './FriendAction';
import { PersonRow } from './PersonRow';

const SHOWN_AT_ONCE = 25;

/** The crew is kept current, so it knows better than a search or match that was read earlier. */
function relationWith(person: Lifter | Person, crew: Crew | undefined): Relation {
  if (!crew) return 'relation' in person ? person.relation : 'none';
  const isAmong = (people: Lifter[]) => people.some(({ id }) => id === person.id);
  if (isAmong(crew.friends)) return 'friend';
  if (isAmong(crew.incoming)) return 'incoming';
  return isAmong(crew.outgoing) ? 'outgoing' : 'none';
}

interface PeopleSectionProps {
  title: string;
  people: (Lifter | Person)[];
  crew: Crew | undefined;
  /** How many show before "Show more". */
  most?: number;
}

/** People, each with the next step to take with them. Nothing shows when there are none. */
export function PeopleSection({ title, people, crew, most = SHOWN_AT_ONCE }: PeopleSectionProps) {
  const [shown, setShown] = useState(most);
  if (people.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ListGroup>
        {people.slice(0, shown).map((person) => (
          <PersonRow key={person.id} person={person}>
            <FriendAction person={person} relation={relationWith(person, crew)} />
          </PersonRow>
        ))}
        {people.length > shown && (
          <Button small look="link" label="Show more" onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
        )}
      </ListGroup>
    </>
  );
}
