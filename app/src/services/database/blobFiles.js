/** The file store of a browser: BLOBs in the user's database. `storage` is a StorageManager. */
export function createBlobFiles(connection, storage) {
  async function read(path, type) {
    const [row] = await connection.query(
      'select bytes from blobs where path = $path and length(bytes) > 0',
      { path },
    );
    return row ? new Blob([row.bytes], { type }) : null;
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
      const blob = await read(path);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    uploadPart: (path) => read(path, 'image/jpeg'),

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
