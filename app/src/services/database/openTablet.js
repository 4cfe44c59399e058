import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createTablet } from '../sync/createTablet.js';
import { readRegister, writeRecord } from './deviceRegister';
import { openStorage } from './openStorage';

export { BrowserFullError, NewerFormatError, TabletInUseError } from './errors.js';

const { SHA256 } = CryptoDigestAlgorithm;

async function sha256(bytes) {
  const hash = new Uint8Array(await digest(SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

// Short, because a database's path may have 64 characters in a browser.
const databaseName = async (origin, userId) =>
  (await digestStringAsync(SHA256, `${origin} ${userId}`)).slice(0, 32);

const inTurn = pLimit(1);
let current = null;

/**
 * Opens one user's work for one server, closing whichever was open: two queues on one database
 * would overwrite each other. `onError` hears of failures in the background.
 */
export function openTablet({ origin, user, labelCode, api, onError }) {
  return inTurn(async () => {
    await current?.close();
    const database = await databaseName(origin, user.id);
    const storage = await openStorage(database);
    current = await createTablet({
      ...storage,
      user,
      labelCode,
      api,
      onError,
      newId: randomUUID,
      sha256,
      onWaiting(waiting) {
        const usedAt = Date.now();
        writeRecord({ database, origin, userId: user.id, name: user.name, waiting, usedAt });
      },
    });
    return current;
  });
}

/** Sends a technician's queue as held work through a planner's `api`. Gives `{ sent, left }`. */
export async function handIn({ origin, userId, api, onProgress }) {
  const { name } = readRegister().find(
    (record) => record.origin === origin && record.userId === userId,
  );
  const tablet = await openTablet({ origin, user: { id: userId, name }, api });
  try {
    return await tablet.handIn(onProgress);
  } finally {
    await tablet.close();
  }
}
