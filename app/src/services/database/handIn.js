import { readRegister } from './deviceRegister';
import { openTablet } from './openTablet.js';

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
