import type { PhoneCalendar } from './calendar';

export const deviceCalendar: PhoneCalendar = {}; // SEED
