import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './secrets';

// The default cannot be read while the phone is locked, which is how it spends most rests.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  erase: (key) => SecureStore.deleteItemAsync(key, options),
};
