import { MAX_CAPTION, MAX_COMMENT } from '@rackmates/core/posts/limits';
import { bigint, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, lengthInRange } from '../db/columns';
import { photos } from '../media/tables';
import { userReference } from '../users/tables';
import { workouts } from '../workouts/tables';

/** Likes are counted when read, because each viewer's count leaves out the people they cannot see. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    /** The order of arrival, which the feed pages by. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique('posts_position_unique'),
    userId: userReference(),
    workoutId: uuid()
      .notNull()
      .references(() => workouts.id, { onDelete: 'cascade' }),
    imageKey: uuid()
      .notNull()
      .unique('posts_image_key_unique')
      .references(() => photos.key),
    caption: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('posts_by_author').on(table.userId, table.position),
    index('posts_by_workout').on(table.workoutId),
    check('posts_caption_length', lengthInRange(table.caption, 0, MAX_CAPTION)),
  ],
);

const postReference = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const likes = pgTable(
  'likes',
  { postId: postReference(), userId: userReference(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index('likes_by_user').on(table.userId)],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    postId: postReference(),
    userId: userReference(),
    body: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('comments_by_post').on(table.postId, table.createdAt),
    index('comments_by_user').on(table.userId),
    check('comments_body_length', lengthInRange(table.body, 1, MAX_COMMENT)),
  ],
);
