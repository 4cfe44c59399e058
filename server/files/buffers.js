import { MEGABYTE } from '#rules/limits';

// Buffers are used again, since a new one for each photo sets off a full garbage collection ten
// times a second. One holds a photo in the app's form; pages that none has reached take no memory.
export const BUFFER_BYTES = 2 * MEGABYTE;
export const BUFFER_COUNT = 32;
// A longer wait means that slow senders hold them.
const LONGEST_WAIT_MS = 2500;

const free = Array.from({ length: BUFFER_COUNT }, () => Buffer.allocUnsafeSlow(BUFFER_BYTES));
const waiting = new Set();

/** A buffer to give back after use, or null if none comes free soon. */
export async function borrowBuffer() {
  if (free.length > 0) return free.pop();
  return new Promise((resolve) => {
    const timer = setTimeout(take, LONGEST_WAIT_MS, null);
    function take(buffer) {
      clearTimeout(timer);
      waiting.delete(take);
      resolve(buffer);
    }
    waiting.add(take);
  });
}

export function giveBack(buffer) {
  const [next] = waiting;
  if (next) next(buffer);
  else free.push(buffer);
}
