/** Calls the API as one user. Paths leave out /api. All but `send` throw on a refusal. */
export function apiClient(origin, accessToken) {
  function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${origin}${path.startsWith('/api/') ? '' : '/api'}${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async function call(method, path, body) {
    const reply = await send(method, path, body);
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
    const isJson = reply.headers.get('content-type')?.includes('json');
    return isJson ? reply.json() : Buffer.from(await reply.arrayBuffer());
  }

  return {
    send,
    /** The parsed body, or a Buffer for a file. */
    get: (path) => call('GET', path),
    post: (path, body = {}) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
    upload: (path, fields, file) => call('POST', path, formOf(fields, file)),
  };
}

/** `file` is `{ name, mimeType, buffer }`, as Playwright's `setFiles` takes it. */
export function formOf(fields, { name, mimeType, buffer }) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([buffer], { type: mimeType }), name);
  return form;
}
