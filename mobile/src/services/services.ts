import type { AxiosAdapter } from 'axios';
import type { BillingSource } from './billing/billing';
import type { PhoneCalendar } from './calendar/calendar';
import type { Contacts } from './contacts/contacts';
import type { DatePicker } from './datePicker/datePicker';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { KeepAwake } from './keepAwake/keepAwake';
import type { KeyValueStore } from './keyValue/keyValue';
import type { LocalNotifications } from './notifications/notifications';
import type { Photos } from './photos/photos';
import type { PushSource } from './push/push';
import type { Realtime } from './realtime/realtime';
import type { RestSound } from './restSound/restSound';
import type { SecretStore } from './secrets/secrets';
import type { Signal } from './signals/signal';

/** Everything that the app needs from outside itself. An entry point hands these to `<App>`. */
export interface Services {
  apiUrl: string;
  http: AxiosAdapter;
  realtime: Realtime;
  now: () => number;
  newId: () => string;
  keyValue: KeyValueStore;
  secrets: SecretStore;
  /** True while the phone has a connection, which does not mean that our server answers. */
  online: Signal;
  foreground: Signal;
  haptics: Haptics;
  notifications: LocalNotifications;
  restSound: RestSound;
  keepAwake: KeepAwake;
  push: PushSource;
  billing: BillingSource;
  calendar: PhoneCalendar;
  contacts: Contacts;
  photos: Photos;
  files: Files;
  shareText: (message: string) => Promise<void>;
  DatePicker: DatePicker;
}
