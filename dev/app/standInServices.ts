import { browserCalendar } from './standIns/browserCalendar';
import { browserContacts } from './standIns/browserContacts';
import { browserFiles } from './standIns/browserFiles';
import { browserKeepAwake } from './standIns/browserKeepAwake';
import { browserNotifications } from './standIns/browserNotifications';
import { browserPhotos } from './standIns/browserPhotos';
import { browserRestSound } from './standIns/browserRestSound';
import { localBilling } from './standIns/localBilling';
import { localPush } from './standIns/localPush';
import { notedHaptics, noteSharedText } from './standIns/notedFeedback';

/** The stand-ins that a browser and the phone render tests have in common. */
export const standInServices = {
  haptics: notedHaptics,
  notifications: browserNotifications,
  restSound: browserRestSound,
  keepAwake: browserKeepAwake,
  push: localPush,
  billing: localBilling,
  calendar: browserCalendar,
  contacts: browserContacts,
  photos: browserPhotos,
  files: browserFiles,
  shareText: noteSharedText,
};
