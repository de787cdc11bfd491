import type { ChangesPage, HistoryPage } from '@rackmates/core/sync/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A new phone fetches its records, and then its workouts from the newest back. */
type Restore =
  | { stage: 'records' }
  | { stage: 'workouts'; done: number; remaining: number; oldest?: { id: string; startedAt: number } };

/** How far this device has read the server. It is stored in the same commit as what was read. */
interface Position {
  cursor: number;
  restore: Restore | null;
}

/** How the server answered the last request. */
type ServerState = 'answering' | 'unreachable' | 'failing';

interface SyncState {
  position: Position;
  isPullDue: boolean;
  hasConnection: boolean;
  server: ServerState;
  cannotSave: boolean;
}

export const firstPosition = (isNew: boolean): Position => ({
  cursor: 0,
  restore: isNew ? null : { stage: 'records' },
});

const initialState: SyncState = {
  position: firstPosition(false),
  isPullDue: true,
  hasConnection: true,
  server: 'answering',
  cannotSave: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state) {
      state.isPullDue = true;
    },
    pullStarted(state) {
      state.isPullDue = false;
    },
    /** Unlike a request to sync, this does not cut the backoff short. */
    pullFailed(state) {
      state.isPullDue = true;
    },
    changesPulled(state, { payload: { cursor, more } }: PayloadAction<Pick<ChangesPage, 'cursor' | 'more'>>) {
      const { position } = state;
      position.cursor = cursor;
      if (more) state.isPullDue = true;
      else if (position.restore?.stage === 'records')
        position.restore = { stage: 'workouts', done: 0, remaining: 0 };
    },
    historyPulled({ position }, { payload: { workouts, remaining } }: PayloadAction<HistoryPage>) {
      if (position.restore?.stage !== 'workouts') return;
      const last = workouts.at(-1);
      const done = position.restore.done + workouts.length;
      position.restore =
        last && remaining > 0
          ? { stage: 'workouts', done, remaining, oldest: { id: last.id, startedAt: last.startedAt } }
          : null;
    },
    serverAnswered(state) {
      state.server = 'answering';
    },
    exchangeFailed(state, { payload: server }: PayloadAction<Exclude<ServerState, 'answering'>>) {
      state.server = server;
    },
    connectionChanged(state, { payload: hasConnection }: PayloadAction<boolean>) {
      state.hasConnection = hasConnection;
      state.server = 'answering';
    },
    saveAttempted(state, { payload }: PayloadAction<{ succeeded: boolean }>) {
      state.cannotSave = !payload.succeeded;
    },
  },
});

export const {
  syncRequested,
  pullStarted,
  pullFailed,
  changesPulled,
  historyPulled,
  serverAnswered,
  exchangeFailed,
  connectionChanged,
  saveAttempted,
} = syncSlice.actions;
