import { defineRoutes } from '@rackmates/core/api/contract';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { Feature } from '../feature';

const { health } = defineRoutes({
  health: {
    method: 'GET',
    url: '/health',
    summary: 'Answer 200 while the database can be reached, and 503 otherwise',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
});

export const healthFeature = ({ db }: Context): Feature => ({
  routes(serve) {
    serve(health, async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    });
  },
});
