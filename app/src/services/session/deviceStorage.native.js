import * as SecureStore from 'expo-secure-store';
import { reportCrash } from '../crash';

// Readable while the screen is locked, so an upload can finish; never copied to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Every request reads the tokens, and the keystore is slow.
const known = new Map();

function read(key) {
  try {
    return SecureStore.getItem(key, OPTIONS);
  } catch (error) {
    // After an Android restore the value cannot be decrypted: signed out, with the work kept.
    reportCrash(error);
    return null;
  }
}

export const deviceStorage = {
  get(key) {
    if (!known.has(key)) known.set(key, read(key));
    return known.get(key);
  },
  async set(key, text) {
    await SecureStore.setItemAsync(key, text, OPTIONS);
    known.set(key, text);
  },
  async remove(key) {
    known.set(key, null);
    await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
