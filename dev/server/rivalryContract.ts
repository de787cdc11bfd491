import { defineRoutes } from '@rackmates/core/api/contract';
import { z } from 'zod';

export const devRivalryRoutes = defineRoutes({
  closeNow: {
    method: 'POST',
    url: '/dev/rivalries/:rivalryId/deadline',
    summary: 'Move a rivalry’s deadline to now, so that it ends, or is cancelled if nobody has joined',
    access: 'public',
    params: z.object({ rivalryId: z.uuid() }),
  },
});
