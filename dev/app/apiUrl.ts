import { createDevState } from './devState';

// Browser tests share one build between several servers, so each tells its pages where theirs is.
export const { apiUrl } = createDevState('server', {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000',
}).get();
