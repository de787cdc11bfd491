import type { Services } from '@rackmates/mobile/src/services/services';
import { randomUUID } from 'expo-crypto';
import { apiUrl } from './apiUrl';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserSecrets } from './standIns/browserSecrets';
import { indexedDbStore } from './standIns/indexedDbStore';
import { switchedForeground, switchedHttp, switchedOnline } from './standIns/switchedPhone';
import { switchedRealtime } from './standIns/switchedRealtime';
import { standInServices } from './standInServices';

export const createBrowserServices = (): Services => ({
  ...standInServices,
  apiUrl,
  http: switchedHttp,
  realtime: switchedRealtime,
  now: () => Date.now(),
  newId: randomUUID,
  keyValue: indexedDbStore,
  secrets: browserSecrets,
  online: switchedOnline(),
  foreground: switchedForeground(),
  DatePicker: BrowserDatePicker,
});
