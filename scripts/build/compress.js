import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn } from './filesIn.js';

const COMPRESSIBLE = /\.(html|css|js|mjs|json|wasm|ttf|svg|ico)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes a Brotli and a gzip copy beside each file, so the server never compresses the app. */
export async function compressFolder(folder) {
  const files = filesIn(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.flatMap((file) =>
      Object.entries(ENCODERS).map(async ([suffix, encode]) =>
        writeFile(`${file}.${suffix}`, await encode(await readFile(file))),
      ),
    ),
  );
}
