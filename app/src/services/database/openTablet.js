import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { reportCrash } from '../crash';
import { createTablet } from '../sync/createTablet.js';
import { writeRecord } from './deviceRegister';
import { openStorage } from './openStorage';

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
 * would overwrite each other.
 */
export function openTablet({ origin, user, labelCode, api }) {
  return inTurn(async () => {
    await current?.close();
    const database = await databaseName(origin, user.id);
    const owner = { database, origin, userId: user.id, name: user.name };
    const recordOf = (waiting) => ({ ...owner, waiting, usedAt: Date.now() });
    const storage = await openStorage(recordOf(0));
    current = await createTablet({
      ...storage,
      user,
      labelCode,
      api,
      onError(error) {
        console.error(error);
        reportCrash(error);
      },
      newId: randomUUID,
      sha256,
      onWaiting: (waiting) => writeRecord(recordOf(waiting)),
    });
    return current;
  });
}
