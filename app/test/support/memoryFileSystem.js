import { Buffer } from 'node:buffer';

const GIGABYTE = 1024 ** 3;

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

/**
 * Stands in for the expo-file-system module, in memory, and refuses what it refuses. A test
 * reaches behind it through `disk`, whose `beforeChange()` may throw.
 */
export function createFileSystem() {
  const fresh = () => ({
    home: 'file:///app/first',
    files: new Map(),
    folders: new Set(['documents', 'cache']),
    capacity: 64 * GIGABYTE,
    beforeChange() {},
  });
  const disk = fresh();
  // Kept relative to `home`, so that a test can move it as an iOS update does.
  const keyOf = (uri) => uri.replace(`${disk.home}/`, '').replace(/\/$/, '');
  const parentOf = (key) => key.slice(0, Math.max(0, key.lastIndexOf('/')));
  const freeBytes = () => [...disk.files.values()].reduce((n, b) => n - b.length, disk.capacity);

  function ensureParent(key, intermediates) {
    const parent = parentOf(key);
    if (disk.folders.has(parent)) return;
    if (!intermediates || !parent) throw new Error(`No folder holds ${key}`);
    ensureParent(parent, true);
    disk.folders.add(parent);
  }

  function put(key, bytes, { overwrite, intermediates } = {}) {
    disk.beforeChange();
    if (disk.files.has(key) && !overwrite) throw new Error(`${key} already exists`);
    ensureParent(key, intermediates);
    const room = Math.max(0, freeBytes());
    disk.files.set(key, bytes.subarray(0, room));
    if (bytes.length > room) throw new Error('No space left on device');
  }

  class File {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return disk.files.has(keyOf(this.uri));
    }
    get size() {
      return disk.files.get(keyOf(this.uri))?.length ?? 0;
    }
    bytesSync() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return disk.files.get(keyOf(this.uri));
    }
    async bytes() {
      return this.bytesSync();
    }
    textSync() {
      return this.bytesSync().toString();
    }
    create(options) {
      put(keyOf(this.uri), Buffer.alloc(0), options);
    }
    write(content) {
      put(keyOf(this.uri), Buffer.from(content), { overwrite: true });
    }
    delete() {
      disk.beforeChange();
      if (!disk.files.delete(keyOf(this.uri))) throw new Error(`${this.uri} does not exist`);
    }
    async copy(target, options) {
      put(keyOf(target.uri), this.bytesSync(), options);
    }
    moveSync(target, options) {
      const bytes = this.bytesSync();
      put(keyOf(target.uri), Buffer.alloc(0), options);
      disk.files.delete(keyOf(this.uri));
      disk.files.set(keyOf(target.uri), bytes);
      this.uri = target.uri;
    }
    async move(target, options) {
      this.moveSync(target, options);
    }
  }

  class Directory {
    constructor(...parts) {
      this.uri = `${join(parts)}/`;
    }
    get exists() {
      return disk.folders.has(keyOf(this.uri));
    }
    create({ intermediates, idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      ensureParent(keyOf(this.uri), intermediates);
      disk.folders.add(keyOf(this.uri));
    }
    list() {
      const inside = [...disk.files.keys()].filter((key) => parentOf(key) === keyOf(this.uri));
      return inside.map((key) => new File(disk.home, key));
    }
  }

  const Paths = {
    get document() {
      return new Directory(disk.home, 'documents');
    },
    get cache() {
      return new Directory(disk.home, 'cache');
    },
    get availableDiskSpace() {
      return freeBytes();
    },
  };

  return { File, Directory, Paths, disk, reset: () => Object.assign(disk, fresh()) };
}
