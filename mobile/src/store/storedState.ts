import type { Me } from '@rackmates/core/users/contract';
import { digestsDocument } from '../storage/digestsDocument';
import { plainDocument, type Contents, type Disk } from '../storage/disk';
import { entriesDocument } from '../storage/entriesDocument';
import { workoutsDocument } from '../storage/workoutsDocument';
import { firstAccountState } from './account/accountSlice';
import type { RootState } from './store';
import { firstPosition, syncSlice } from './sync/syncSlice';

/** What is read at launch, each part under a key of its own. None of it grows with the number of sets logged. */
const launchParts = ({ account, live, history, records, queue, imports, sync }: RootState) => ({
  account,
  live: live.editor,
  open: history.open,
  index: history.index,
  deletedIds: history.deletedIds,
  bests: records.bests,
  freshEntries: records.fresh,
  queue,
  imports,
  position: sync.position,
});

type LaunchParts = ReturnType<typeof launchParts>;

export async function readLaunchState(disk: Disk, me: Me, isNew: boolean): Promise<Partial<RootState>> {
  const read = <Name extends keyof LaunchParts>(name: Name) =>
    disk.read(plainDocument<LaunchParts[Name]>(name));
  const [
    account,
    editor = null,
    open = {},
    index = {},
    deletedIds = [],
    bests = {},
    fresh = [],
    queue,
    imports,
    position,
  ] = await Promise.all([
    read('account'),
    read('live'),
    read('open'),
    read('index'),
    read('deletedIds'),
    read('bests'),
    read('freshEntries'),
    read('queue'),
    read('imports'),
    read('position'),
  ]);
  return {
    account: account ?? firstAccountState(me),
    live: { editor, past: {} },
    history: { open, index, deletedIds, digests: {}, workouts: {} },
    records: { bests, fresh, filed: null },
    // Any of these may have reached the server just before the app was killed.
    queue: queue?.map((item) => ({ ...item, sealed: true })),
    imports,
    sync: { ...syncSlice.getInitialState(), position: position ?? firstPosition(isNew) },
  };
}

export function contentsOf(state: RootState): Contents[] {
  const { history, records } = state;
  return [
    ...Object.entries(launchParts(state)).map(([name, part]): Contents => [plainDocument(name), part]),
    ...Object.entries(history.digests).map(([chunk, list]): Contents => [digestsDocument(chunk), list]),
    ...Object.entries(history.workouts).map(([chunk, list]): Contents => [workoutsDocument(chunk), list]),
    ...(records.filed ? [[entriesDocument, records.filed] as const] : []),
  ];
}
