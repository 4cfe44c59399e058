/**
 * A browser frees a Blob only when it collects garbage, which a Blob's size does not prompt, so a
 * backlog sent through FormData piles up in memory. Plain bytes are freed as it goes.
 */
function asBytes(fields, { content, type }) {
  const boundary = `bmf-${Math.random().toString(36).slice(2)}-${content.length}`;
  const opening = (name) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const [head, tail] = [
    fields.map(([name, value]) => `${opening(name)}\r\n\r\n${value}\r\n`).join('') +
      `${opening('file')}; filename="file"\r\nContent-Type: ${type}\r\n\r\n`,
    `\r\n--${boundary}--\r\n`,
  ].map((text) => new TextEncoder().encode(text));
  const body = new Uint8Array(head.length + content.length + tail.length);
  body.set(head);
  body.set(content, head.length);
  body.set(tail, head.length + content.length);
  const headers = { 'content-type': `multipart/form-data; boundary=${boundary}` };
  return { data: body.buffer, headers };
}

/** The `data` and `headers` of an upload: its fields first and its file last. */
export function multipart(fields, filePart) {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined && value !== null);
  if (filePart.content) return asBytes(given, filePart);
  const data = new FormData();
  for (const [name, value] of given) data.append(name, String(value));
  data.append('file', filePart);
  return { data };
}
