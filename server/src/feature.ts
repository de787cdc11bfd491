import type { SyncedWorkout } from '@rackmates/core/sync/mergeWorkout';
import type { FastifyInstance } from 'fastify';
import type { Database } from './db/database';
import type { Transaction } from './db/transaction';
import type { Serve } from './http/serve';
import type { Job } from './jobs';
import type { SocketHandlers } from './realtime/socketEvents';
import type { User } from './users/tables';

export interface WorkoutChanged {
  user: User;
  workoutId: string;
  /** Null when the workout is new. */
  before: SyncedWorkout | null;
  /** Null when it was deleted. */
  after: SyncedWorkout | null;
  /** Workouts that finish later in the same sync batch. Their rows are already written. */
  laterFinishedIds: string[];
}

/** One part of the product, as the server runs it. Hooks query through `tx`, never through the pool. */
export interface Feature {
  /** `app` is the feature's own Fastify scope, for plugins and for pages that are not JSON. */
  routes?: (serve: Serve, app: FastifyInstance) => void | Promise<void>;
  socketEvents?: SocketHandlers;
  jobs?: Job[];
  /** After the rows are written, with the user's row locked. Imported workouts are not announced. */
  onWorkoutChanged?: (change: WorkoutChanged, transaction: Transaction) => void | Promise<void>;
  /** After one of the user's own exercises arrived, or changed its primary muscle. */
  onExercisesChanged?: (user: User, transaction: Transaction) => void | Promise<void>;
  /** While the rows that will cascade with the workout can still be read. */
  beforeWorkoutDeleted?: (workoutId: string, transaction: Transaction) => void | Promise<void>;
  /** While the rows that will cascade with the user can still be read. */
  beforeAccountDeleted?: (user: User, transaction: Transaction) => void | Promise<void>;
  /** This feature's sections of the account's JSON export. */
  exportAccount?: (user: User, tx: Database) => Promise<Record<string, unknown>>;
}
