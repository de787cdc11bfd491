import { expect, test } from 'vitest';
import { MAX_CACHE_CHARACTERS, serializeWithinCap } from './queryCache';

const aQuery = (name, dataUpdatedAt, share) => ({
  queryKey: [name],
  state: { dataUpdatedAt, data: 'x'.repeat(MAX_CACHE_CHARACTERS * share) },
});

test('past its cap the cache keeps the most recent reads that fit', () => {
  const queries = [
    aQuery('old', 1, 0.5),
    aQuery('new', 3, 0.6),
    aQuery('huge', 4, 2),
    aQuery('small', 0, 0.1),
  ];
  const { clientState } = JSON.parse(serializeWithinCap({ clientState: { queries, mutations: [] } }));
  expect(clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'small']);
});
