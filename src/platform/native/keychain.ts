import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../types';

const SERVICE = 'app.meguri.session';

export function createNativeKeychain(): Keychain {
  return {
    async getSecret() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setSecret(secret) {
      await setGenericPassword('session', secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeSecret() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
