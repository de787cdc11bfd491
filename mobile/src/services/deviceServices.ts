import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';
import { storeBilling } from './billing/storeBilling';
import { deviceCalendar } from './calendar/deviceCalendar';
import { deviceContacts } from './contacts/deviceContacts';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { deviceFiles } from './files/deviceFiles';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceKeepAwake } from './keepAwake/deviceKeepAwake';
import { deviceNotifications } from './notifications/deviceNotifications';
import { devicePhotos } from './photos/devicePhotos';
import { socketPush } from './push/socketPush';
import { socketRealtime } from './realtime/socketRealtime';
import { deviceRestSound } from './restSound/deviceRestSound';
import { deviceSecrets } from './secrets/deviceSecrets';
import type { Services } from './services';
import { watchConnection, watchForeground } from './signals/deviceSignals';

export const createDeviceServices = (apiUrl: string): Services => ({
  apiUrl,
  // Expo's fetch refuses the file part that a selfie is uploaded as.
  http: getAdapter('xhr'),
  realtime: socketRealtime,
  now: () => Date.now(),
  newId: randomUUID,
  keyValue: AsyncStorage,
  secrets: deviceSecrets,
  online: watchConnection(),
  foreground: watchForeground(),
  haptics: deviceHaptics,
  notifications: deviceNotifications,
  restSound: deviceRestSound,
  keepAwake: deviceKeepAwake,
  push: socketPush,
  billing: storeBilling,
  calendar: deviceCalendar,
  contacts: deviceContacts,
  photos: devicePhotos,
  files: deviceFiles,
  shareText: async (message) => void (await Share.share({ message })),
  DatePicker: DeviceDatePicker,
});
