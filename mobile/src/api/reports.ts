import { moderationRoutes, type NewReport } from '@rackmates/core/moderation/contract';
import type { ApiClient } from './client';

export const sendReport = (api: ApiClient, body: NewReport) => api.call(moderationRoutes.report, { body });
