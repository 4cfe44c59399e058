import { Buffer, resolveObjectURL } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { createApiClient } from '../../src/services/api/client.js';
import { systemClock } from '../../src/services/api/systemClock.js';
import { createBlobFiles } from '../../src/services/database/blobFiles.js';
import { createConnection } from '../../src/services/database/connection.js';
import { createDocumentFiles } from '../../src/services/database/documentFiles.js';
import { createTablet } from '../../src/services/sync/createTablet.js';
import { createMemoryBlobs } from './memoryBlobs.js';
import { createFileSystem } from './memoryFileSystem.js';
import { asExpoDatabase } from './nodeSqlite.js';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

export class AppKilled extends Error {}

/**
 * A tablet in Node, on the shipped code: its databases and files last from one `open` to the next.
 * `files` is `documents` for a tablet's file store and `blobs` for a browser's. Without an axios
 * `adapter`, requests go over the network to `origin`.
 */
export function createDevice({
  origin,
  adapter,
  clock = systemClock,
  files = 'documents',
  newId = randomUUID,
}) {
  const fileSystem = createFileSystem();
  const blobs = createMemoryBlobs(fileSystem.disk);
  const databases = new Map();
  let app = null;

  const device = {
    disk: fileSystem.disk,
    /** What the engine reported from the background. */
    errors: [],
    /** How far this device's clock is ahead. */
    skewMs: 0,
    /** Called with each statement before it runs; may throw or wait. */
    beforeSql() {},
    /** The sign-in's latest tokens, and null once the server has signed it out. */
    session: null,

    databaseOf(userId, contents = ':memory:') {
      if (!databases.has(userId)) databases.set(userId, new Database(contents));
      return databases.get(userId);
    },

    isRunning: () => Boolean(app?.isAlive),

    /** Ends the app as the system does, after `steps` more statements or changes to files. */
    kill(steps = 0) {
      if (!app?.isAlive) return;
      app.stepsLeft = steps;
      if (steps === 0) app.die();
    },

    /** Starts the app for a sign-in reply. A planner who hands work in gives its author as `user`. */
    async open(login = device.session, { user = login.user } = {}) {
      device.kill();
      device.session = login;
      const database = device.databaseOf(user.id);
      const self = { isAlive: true, stepsLeft: Infinity, tablet: null };
      app = self;
      self.die = () => {
        self.isAlive = false;
        self.tablet?.sync.stop();
        if (database.inTransaction) database.exec('rollback');
      };
      function step() {
        if (self.isAlive && --self.stepsLeft < 0) self.die();
        if (!self.isAlive) throw new AppKilled();
      }
      fileSystem.disk.beforeChange = step;

      const connection = createConnection(
        asExpoDatabase(database, async (sql) => {
          await device.beforeSql(sql);
          step();
        }),
      );
      const ownClock = { ...clock, now: () => clock.now() + device.skewMs };
      const setSession = (session) => {
        if (self.isAlive) device.session = session;
      };
      const client = createApiClient({
        origin,
        adapter,
        clock: ownClock,
        tokens: { get: () => (self.isAlive ? device.session : null), set: setSession },
        onSignedOut() {
          setSession(null);
          self.tablet.sync.stop();
        },
      });
      // React Native's networking reads a `{ uri }` part from the disk.
      const toBlob = (part) =>
        part.uri ? new Blob([new fileSystem.File(part.uri).bytesSync()], part) : part;
      const withBlob = (file) => ({ ...file, part: toBlob(file.part) });
      const upload = (path, given, options) => client.upload(path, given.map(withBlob), options);
      const storage = { estimate: async () => ({ quota: device.disk.capacity, usage: 0 }) };

      device.api = { ...client, upload };
      device.fileStore =
        files === 'blobs'
          ? createBlobFiles({ blobs, connection, storage })
          : createDocumentFiles(fileSystem, `files-${user.id}`);
      self.tablet = await createTablet({
        connection,
        fileStore: device.fileStore,
        api: device.api,
        clock: ownClock,
        user,
        labelCode: login.labelCode,
        newId,
        sha256: async (bytes) => sha256(bytes),
        onError: (error) => self.isAlive && device.errors.push(error),
      });
      return self.tablet;
    },

    /** The bytes behind a URI that the file store gave. */
    async bytesAt(uri) {
      if (!uri.startsWith('blob:')) return new fileSystem.File(uri).bytesSync();
      return Buffer.from(await resolveObjectURL(uri).arrayBuffer());
    },
  };
  return device;
}

/** Stages `bytes` as the camera's picture. */
export const stagePhoto = (tablet, bytes) =>
  tablet.photos.stage({
    bytes,
    thumbnailBytes: bytes.subarray(0, 100),
    widthPx: 64,
    heightPx: 48,
    capturedAt: '2027-01-05T09:00:00.000Z',
    source: 'camera',
  });
