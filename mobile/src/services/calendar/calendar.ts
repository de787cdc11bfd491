export interface PhoneCalendar {} // SEED
