import { authFeature } from './auth/feature';
import { billingFeature } from './billing/feature';
import { boardFeature } from './board/feature';
import { cheersFeature } from './cheers/feature';
import type { Context } from './context';
import type { Feature } from './feature';
import { friendsFeature } from './friends/feature';
import { healthFeature } from './health/feature';
import { mediaFeature } from './media/feature';
import { moderationFeature } from './moderation/feature';
import { pagesFeature } from './pages/feature';
import { postsFeature } from './posts/feature';
import { presenceFeature } from './presence/feature';
import { rivalriesFeature } from './rivalries/feature';
import { syncFeature } from './sync/feature';
import { usersFeature } from './users/feature';

const SELF_CONTAINED = [
  healthFeature,
  authFeature,
  friendsFeature,
  presenceFeature,
  cheersFeature,
  mediaFeature,
  postsFeature,
  moderationFeature,
  boardFeature,
  rivalriesFeature,
  billingFeature,
  pagesFeature,
];

/** Sync and users come last, because they call the hooks of the others. */
export function createFeatures(context: Context): Feature[] {
  const features = SELF_CONTAINED.map((create) => create(context));
  const withSync = [...features, syncFeature(context, features)];
  return [...withSync, usersFeature(context, withSync)];
}
