import { DEFAULT_DETAILS } from '@bmf/rules/entrySchemas';
import { randomUUID } from 'expo-crypto';
import { openTablet } from '../../src/services/database/openTablet';
import { waitingOnThisDevice } from '../../src/services/database/waitingOnThisDevice';

jest.mock('expo-sqlite', () => require('../support/nodeSqlite').createSqliteModule());
jest.mock('expo-file-system', () => require('../support/memoryFileSystem').createFileSystem());

const FIRM = 'https://field.example';
const OTHER_FIRM = 'https://other.example';
const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const [FIRST, SECOND] = ['First Technician', 'Second Technician'].map((name) => ({
  id: randomUUID(),
  name,
}));

const open = (origin, user) =>
  openTablet({ origin, user, labelCode: 'K7', api: { clockOffset: () => null } });

test('each server and user has their own work, and the device knows whose is waiting', async () => {
  const tablet = await open(FIRM, FIRST);
  const before = await tablet.photos.stage({ bytes: Uint8Array.of(97, 98, 99) });
  expect(before.sha256).toBe(SHA256_OF_ABC);
  const { id, beforePhotoUrl } = await tablet.entries.save({
    id: randomUUID(),
    projectId: randomUUID(),
    fields: { ...DEFAULT_DETAILS, floorPlanId: randomUUID(), x: 0.5, y: 0.5 },
    photos: { before },
  });

  expect(await (await open(FIRM, SECOND)).entries.get(id)).toBeNull();
  expect(await (await open(OTHER_FIRM, FIRST)).entries.get(id)).toBeNull();
  expect(await waitingOnThisDevice(FIRM)).toEqual([
    { userId: FIRST.id, name: 'First Technician', waiting: 1 },
  ]);
  expect(await waitingOnThisDevice(OTHER_FIRM)).toEqual([]);

  const reopened = await open(FIRM, FIRST);
  expect(await reopened.entries.get(id)).toMatchObject({ label: 'K7-001', syncState: 'local' });
  expect((await reopened.files.open(beforePhotoUrl)).uri).toContain('/documents/');
});
