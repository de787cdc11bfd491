import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidating alone lets a first read run on, though it may have left before the change. */
export async function readAfresh(client: QueryClient, queryKey: QueryKey): Promise<void> {
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey });
}

/** Applies news from the server to what is cached. A read in flight would undo that, so it starts over. */
export async function patchCached<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  patch: (data: Data) => Data,
): Promise<void> {
  const isReading = client.isFetching({ queryKey }) > 0;
  if (isReading) await client.cancelQueries({ queryKey });
  client.setQueryData<Data>(queryKey, (data) => data && patch(data));
  if (isReading) void client.invalidateQueries({ queryKey });
}
