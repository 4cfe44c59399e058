const EXTENSIONS = { 'image/jpeg': 'jpg' };
// A file system allows 255 bytes, and a character may take four.
const MOST_CHARACTERS = 60;

/** A name that every file system takes, for a file of `mimeType` with this `title`. */
export function fileNameFor(title, mimeType) {
  const plain = title.replace(/[\p{Cc}\s"#%*/:<>?\\|]+/gu, ' ').replace(/^[. ]+/, '');
  const stem = [...plain].slice(0, MOST_CHARACTERS).join('').trim() || 'file';
  return `${stem}.${EXTENSIONS[mimeType] ?? mimeType.split('/')[1]}`;
}

export const withoutExtension = (name) => name.replace(/(.)\.\w{1,5}$/, '$1');
