import { readRegister } from './deviceRegister';

/** The people with unsent work for this server on this device. */
export async function waitingOnThisDevice(origin) {
  return readRegister()
    .filter((record) => record.origin === origin && record.waiting > 0)
    .map(({ userId, name, waiting }) => ({ userId, name, waiting }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
