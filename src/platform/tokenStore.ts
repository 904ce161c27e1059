import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from './ports';

const service = 'org.bariatrictracker.app.sign-in';

export const tokenStore: TokenStore = {
  async read() {
    const stored = await getGenericPassword({ service });
    return stored ? { email: stored.username, token: stored.password } : null;
  },

  async write({ email, token }) {
    const saved = await setGenericPassword(email, token, {
      service,
      // iOS: never copied to iCloud or restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: encrypted under a Keystore key, with no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not save the sign-in');
    }
  },

  async clear() {
    if (!(await resetGenericPassword({ service }))) {
      throw new Error('The keychain did not clear the sign-in');
    }
  },
};
