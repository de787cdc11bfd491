import { MAX_MESSAGE, MEMBER_STATUSES, METRICS, RIVALRY_STATES } from '@rackmates/core/rivalries/rivalry';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, kilograms, lengthInRange } from '../db/columns';
import { muscleEnum } from '../exercises/tables';
import { userReference, users } from '../users/tables';
import { workouts } from '../workouts/tables';

export const metricEnum = pgEnum('rivalry_metric', METRICS);
export const rivalryStateEnum = pgEnum('rivalry_state', RIVALRY_STATES);
export const memberStatusEnum = pgEnum('rivalry_member_status', MEMBER_STATUSES);

/** A rivalry and its result outlive anyone's account. */
const outlivedUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

/** Whatever changes a rivalry, its members or its chat locks this row first. */
export const rivalries = pgTable(
  'rivalries',
  {
    id: uuid().primaryKey(),
    creatorId: outlivedUser(),
    metric: metricEnum().notNull(),
    muscle: muscleEnum(),
    state: rivalryStateEnum().notNull().default('pending'),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    lastPosition: integer().notNull().default(0),
  },
  (table) => [
    index('rivalries_by_creator').on(table.creatorId),
    index('rivalries_pending')
      .on(table.startAt)
      .where(sql`${table.state} = 'pending'`),
    index('rivalries_active')
      .on(table.endAt)
      .where(sql`${table.state} = 'active'`),
    check(
      'rivalries_muscle_with_its_metric',
      sql`(${table.metric} = 'muscle') = (${table.muscle} is not null)`,
    ),
    check('rivalries_end_after_start', sql`${table.startAt} < ${table.endAt}`),
  ],
);
export type RivalryRow = typeof rivalries.$inferSelect;

const rivalryReference = () =>
  uuid()
    .notNull()
    .references(() => rivalries.id, { onDelete: 'cascade' });

export const rivalryMembers = pgTable(
  'rivalry_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    rivalryId: rivalryReference(),
    userId: outlivedUser(),
    status: memberStatusEnum().notNull(),
    score: kilograms().notNull().default(0),
    /** Set once, when the result is declared. */
    finalRank: integer(),
    readPosition: integer().notNull().default(0),
  },
  (table) => [
    unique('rivalry_members_once').on(table.rivalryId, table.userId),
    index('rivalry_members_by_user').on(table.userId),
  ],
);

/** A line holds either text or a workout. A card's figures are read from its workout, so they follow edits. */
export const rivalryMessages = pgTable(
  'rivalry_messages',
  {
    id: uuid().primaryKey(),
    rivalryId: rivalryReference(),
    position: integer().notNull(),
    userId: userReference(),
    body: text(),
    workoutId: uuid().references(() => workouts.id, { onDelete: 'cascade' }),
    /** On a card: the author's score without the workout, minus the best rival's, when it was posted. */
    marginBefore: kilograms().notNull().default(0),
    /** On a card: what the workout adds to its author's score. */
    gain: kilograms().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('rivalry_messages_in_order').on(table.rivalryId, table.position),
    unique('rivalry_messages_one_card').on(table.workoutId, table.rivalryId),
    index('rivalry_messages_by_author').on(table.userId),
    check('rivalry_messages_text_or_card', sql`num_nonnulls(${table.body}, ${table.workoutId}) = 1`),
    check('rivalry_messages_body_length', lengthInRange(table.body, 1, MAX_MESSAGE)),
  ],
);
