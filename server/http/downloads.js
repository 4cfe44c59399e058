import contentDisposition from 'content-disposition';

// What Windows forbids in a name, control characters, and the marks that reverse a name's ending.
const UNSAFE = /[\\/:*?"<>|%\p{Cc}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_STEM = 60;

/** A name that any system can save, from a title that a user typed. */
export function safeFileName(title, extension) {
  const words = title.replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const short = [...words].slice(0, LONGEST_STEM).join('');
  const bare = short.toLowerCase().endsWith(`.${extension}`)
    ? short.slice(0, -extension.length - 1)
    : short;
  const stem = bare.replace(/^[. ]+|[. ]+$/g, '').replace(WINDOWS_DEVICE, '$1_');
  return `${stem || 'document'}.${extension}`;
}

/** Marks a reply as a file to save. The plain name is ASCII; the exact one goes beside it. */
export function asDownload(reply, fileName) {
  const fallback = fileName.replace(/[^ -~]/gu, '_');
  return reply.header('content-disposition', contentDisposition(fileName, { fallback }));
}
