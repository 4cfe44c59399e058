import { MEGABYTE } from '@bmf/rules/limits';

// A vacuum copies all that is left through memory.
const MOST_BYTES_TO_VACUUM = 64 * MEGABYTE;

const digitOf = (code) => (code & 15) + 9 * (code >> 6);

function fromHex(hex) {
  const bytes = new Uint8Array(hex.length / 2);
  for (let at = 0; at < bytes.length; at += 1) {
    bytes[at] = 16 * digitOf(hex.charCodeAt(2 * at)) + digitOf(hex.charCodeAt(2 * at + 1));
  }
  return bytes;
}

/**
 * The files that format 1 kept inside a browser's database. They stay there until they leave as any
 * file does, since moving them would need as much room again before the app could open.
 */
export function createFormatOneFiles(connection) {
  const returnFreePages = () =>
    connection.use(async ({ query, exec }) => {
      const [{ free, used }] = await query(
        `select freelist_count * page_size as free, (page_count - freelist_count) * page_size as used
         from pragma_freelist_count, pragma_page_count, pragma_page_size`,
      );
      if (free > used && used < MOST_BYTES_TO_VACUUM) await exec('vacuum');
    });

  return {
    // As text, because expo-sqlite's worker hands a BLOB over with a copy of all SQLite's memory.
    async read(path) {
      const [row] = await connection.query(
        'select hex(bytes) as hex from format_one_files where path = $path and length(bytes) > 0',
        { path },
      );
      return row ? new Blob([fromHex(row.hex)]) : null;
    },

    async missing(paths) {
      if (paths.length === 0) return [];
      const rows = await connection.query(
        `select value from json_each($paths) as asked where not exists
           (select 1 from format_one_files as kept where kept.path = asked.value and length(bytes) > 0)`,
        { paths: JSON.stringify(paths) },
      );
      return rows.map((row) => row.value);
    },

    async remove(paths) {
      const removed = await connection.query(
        `delete from format_one_files where path in (select value from json_each($paths))
         returning path`,
        { paths: JSON.stringify(paths) },
      );
      if (removed.length > 0) await returnFreePages();
    },
  };
}
