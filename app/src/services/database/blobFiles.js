const digitOf = (code) => (code & 15) + 9 * (code >> 6);

function fromHex(hex) {
  const bytes = new Uint8Array(hex.length / 2);
  for (let at = 0; at < bytes.length; at += 1) {
    bytes[at] = 16 * digitOf(hex.charCodeAt(2 * at)) + digitOf(hex.charCodeAt(2 * at + 1));
  }
  return bytes;
}

/** The file store of a browser: BLOBs in the user's database. `storage` is a StorageManager. */
export function createBlobFiles(connection, storage) {
  // As text, because expo-sqlite's worker hands a BLOB over with a copy of all SQLite's memory.
  async function read(path) {
    const [row] = await connection.query(
      'select hex(bytes) as hex from blobs where path = $path and length(bytes) > 0',
      { path },
    );
    return row ? fromHex(row.hex) : null;
  }

  return {
    async write(path, bytes) {
      await connection.query('insert or replace into blobs values ($path, $bytes)', {
        path,
        bytes,
      });
    },

    async missing(paths) {
      const rows = await connection.query(
        `select value from json_each($paths) as asked where not exists
           (select 1 from blobs where blobs.path = asked.value and length(bytes) > 0)`,
        { paths: JSON.stringify(paths) },
      );
      return rows.map((row) => row.value);
    },

    async open(path) {
      const bytes = await read(path);
      if (!bytes) return null;
      const uri = URL.createObjectURL(new Blob([bytes]));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    async uploadPart(path) {
      const bytes = await read(path);
      return bytes && { content: bytes, type: 'image/jpeg' };
    },

    async remove(paths) {
      await connection.query(
        'delete from blobs where path in (select value from json_each($paths))',
        { paths: JSON.stringify(paths) },
      );
    },

    async freeBytes() {
      const { quota, usage } = await storage.estimate();
      // The database file never shrinks, but it reuses the pages of removed BLOBs.
      const [{ reusable }] = await connection.query(
        'select freelist_count * page_size as reusable from pragma_freelist_count, pragma_page_size',
      );
      return quota - usage + reusable;
    },
  };
}
