import type { ApiClient } from '../api/client';
import { requiredContext } from './requiredContext';

export const [ApiContext, useApi] = requiredContext<ApiClient>('The API client');
