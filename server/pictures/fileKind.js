import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';

const KINDS = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
  'image/tiff': 'tiff',
  'image/heic': 'heic',
  'image/heif': 'heic',
  'application/pdf': 'pdf',
};

/**
 * What a Buffer or the file at a path is, judged by its bytes; undefined for anything that is not
 * accepted. sharp would also open an SVG, so nothing reaches it without passing here.
 */
export async function fileKind(source) {
  const read = typeof source === 'string' ? fileTypeFromFile : fileTypeFromBuffer;
  return KINDS[(await read(source))?.mime];
}
