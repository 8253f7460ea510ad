import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../types/device.types';

const service = 'app.katori.session';

export const tokenStore: TokenStore = {
  async loadToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : undefined;
  },
  async saveToken(token) {
    await setGenericPassword('token', token, {
      service,
      // A reminder action starts the app on a locked iPhone, which must not look like a sign-out.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
