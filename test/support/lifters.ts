import type { DevServer } from '@rackmates/dev/server/devServer';
import { signUp, type SignedUp } from '@rackmates/dev/server/signUp';

export async function liftersNamed(server: DevServer, ...names: string[]): Promise<SignedUp[]> {
  const lifters = [];
  for (const displayName of names) lifters.push(await signUp(server, { displayName }));
  return lifters;
}

export const namesOf = (people: { displayName: string }[]) => people.map(({ displayName }) => displayName);
