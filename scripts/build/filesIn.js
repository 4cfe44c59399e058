import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** The full paths of a folder's files, in a stable order. */
export const filesIn = (folder, { recursive = true } = {}) =>
  readdirSync(folder, { recursive })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile())
    .sort();
