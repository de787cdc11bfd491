import type { PhoneCalendar } from '@rackmates/mobile/src/services/calendar/calendar';

export const browserCalendar: PhoneCalendar = {}; // SEED
