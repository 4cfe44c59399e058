import { randomUUID } from 'node:crypto';
import * as nodeFs from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import { promisify } from 'node:util';

const { closeSync, openSync } = nodeFs;
const [open, writeFile] = [nodeFs.open, nodeFs.writeFile].map(promisify);

export const DURABLE_STEPS = { fsync: promisify(nodeFs.fsync), rename: fs.rename };

const INCOMING = 'incoming';
// Another server that shares the folder may still be writing anything younger.
const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

/**
 * Runs `task(key)` for callers in groups. A caller joins only a run that has not begun, so each
 * is served by a run that started after it asked.
 */
function grouped(task) {
  const waiting = new Map();
  const running = new Map();
  async function run(key) {
    await Promise.allSettled([running.get(key)]);
    waiting.delete(key);
    const started = task(key);
    running.set(key, started);
    try {
      await started;
    } finally {
      if (running.get(key) === started) running.delete(key);
    }
  }
  return (key) => {
    if (!waiting.has(key)) waiting.set(key, run(key));
    return waiting.get(key);
  };
}

/** A file store in `dir`. Keys are relative paths. Tests pass steps that watch or fail. */
export function diskFiles(dir, { fsync, rename } = DURABLE_STEPS) {
  const root = resolve(dir);
  const incoming = join(root, INCOMING);
  const folders = new Map();

  function pathOf(key) {
    const path = resolve(root, key);
    if (!path.startsWith(root + sep)) throw new Error(`The key ${key} is outside the file store`);
    return path;
  }

  // Each trip to the thread pool costs a turn of the event loop, so what needs no disk takes none.
  async function syncAfter(descriptor, work) {
    try {
      await work?.();
      await fsync(descriptor);
    } finally {
      closeSync(descriptor);
    }
  }

  const syncFolder = grouped(async (folder) => syncAfter(openSync(folder)));

  async function writeSynced(path, data) {
    const descriptor = await open(path, 'wx', 0o600);
    await syncAfter(descriptor, async () => {
      const chunks = data instanceof Uint8Array ? [data] : data;
      for await (const chunk of chunks) await writeFile(descriptor, chunk);
    });
  }

  async function sweepIncoming() {
    for (const name of await fs.readdir(incoming)) {
      const isAbandoned = Number.parseInt(name, 10) < Date.now() - ABANDONED_AFTER_MS;
      if (isAbandoned) await fs.rm(join(incoming, name), { force: true });
    }
  }

  // A new folder is itself an entry in its parent, which a power cut could lose.
  async function createFolder(folder) {
    if (folder !== root) await ensureFolder(dirname(folder));
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    await syncFolder(dirname(folder));
    if (folder === incoming) await sweepIncoming();
  }

  function ensureFolder(folder) {
    if (!folders.has(folder)) folders.set(folder, createFolder(folder));
    return folders.get(folder);
  }

  return {
    /** Stores a Buffer or a stream. Resolves once it would survive a power cut, whole. */
    async put(key, data) {
      const path = pathOf(key);
      const temporary = join(incoming, `${Date.now()}-${randomUUID()}`);
      try {
        await Promise.all([ensureFolder(incoming), ensureFolder(dirname(path))]);
        await writeSynced(temporary, data);
        await rename(temporary, path);
        await syncFolder(dirname(path));
      } catch (error) {
        // A folder may have failed or been removed, so the next write makes sure of them again.
        folders.clear();
        await fs.rm(temporary, { force: true });
        throw error;
      }
    },

    /** The file's bytes, or null if there is none. */
    read: (key) => fs.readFile(pathOf(key)).catch(nullIfMissing),

    /** `{ stream, bytes }`, or null if there is none. */
    async open(key) {
      const handle = await fs.open(pathOf(key)).catch(nullIfMissing);
      return handle && { bytes: (await handle.stat()).size, stream: handle.createReadStream() };
    },

    remove: (key) => fs.rm(pathOf(key), { force: true }),
  };
}

function nullIfMissing(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}
