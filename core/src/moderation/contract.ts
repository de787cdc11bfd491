import { z } from 'zod';
import { defineRoutes } from '../api/contract';
import { REPORT_KINDS, REPORT_REASONS } from './report';

const reportSchema = z.object({
  kind: z.enum(REPORT_KINDS),
  targetId: z.uuid(),
  reason: z.enum(REPORT_REASONS),
});
export type NewReport = z.infer<typeof reportSchema>;

export const moderationRoutes = defineRoutes({
  report: {
    method: 'POST',
    url: '/reports',
    summary: 'Report a post, comment, chat line or person; what you report vanishes for you',
    body: reportSchema,
  },
});
