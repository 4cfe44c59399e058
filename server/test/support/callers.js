import assert from 'node:assert/strict';

const BOUNDARY = 'bmf-test-boundary-5f1c9a7e3d2b4860';

/** A multipart body of `{ fields, name, bytes }` files, each after its fields. */
export function multipartOf(files) {
  const head = (disposition) =>
    `--${BOUNDARY}\r\ncontent-disposition: form-data; ${disposition}\r\n`;
  const pieces = files.flatMap(({ fields, name, bytes, filename = 'upload' }) => [
    ...Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => `${head(`name="${field}"`)}\r\n${value}\r\n`),
    `${head(`name="${name}"; filename="${filename}"`)}content-type: application/octet-stream\r\n\r\n`,
    bytes,
    '\r\n',
  ]);
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    payload: Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece))),
  };
}

export const multipartBody = (fields, bytes, filename) =>
  multipartOf([{ fields, name: 'file', bytes, filename }]);

/** Sends requests straight into a Fastify app. */
export const injecting = (app) => async (request) => {
  const { statusCode, headers, rawPayload } = await app.inject(request);
  return { status: statusCode, headers, bytes: rawPayload };
};

/** Sends requests over the network to `origin`. */
export const fetching =
  (origin) =>
  async ({ method, url, headers, payload }) => {
    const response = await fetch(origin + url, { method, headers, body: payload });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
  };

/** The body of a reply that must have succeeded. */
export async function ok(pending) {
  const { status, body } = await pending;
  assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The body of a reply that must have this status and, if given, this error code. */
export async function answered(pending, status, code) {
  const reply = await pending;
  assert.equal(reply.status, status, `Got ${reply.status} ${JSON.stringify(reply.body)}`);
  if (code) assert.equal(reply.body.code, code);
  return reply.body;
}

/**
 * Calls the API as the user of a login reply, or as nobody. Paths may leave out /api. Each call
 * resolves to `{ status, headers, body, bytes }`.
 */
export function callerFor(transport, login, ownHeaders = {}) {
  async function send(method, path, { params, headers, payload } = {}) {
    const given = Object.entries(params ?? {}).filter(([, value]) => value !== undefined);
    const query = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
    const authorization = login && { authorization: `Bearer ${login.accessToken}` };
    const reply = await transport({
      method,
      url: (path.startsWith('/api/') ? path : `/api${path}`) + query,
      headers: { ...authorization, ...ownHeaders, ...headers },
      payload,
    });
    const isJson = reply.headers['content-type']?.startsWith('application/json');
    return { ...reply, body: isJson && reply.bytes.length > 0 ? JSON.parse(reply.bytes) : null };
  }
  const withJson = (method) => (path, body) =>
    send(method, path, body && { headers: JSON_TYPE, payload: JSON.stringify(body) });

  return {
    ...login?.user,
    login,
    send,
    get: (path, params) => send('GET', path, { params }),
    delete: (path, params) => send('DELETE', path, { params }),
    post: withJson('POST'),
    put: withJson('PUT'),
    patch: withJson('PATCH'),
    upload: (path, fields, bytes, filename) =>
      send('POST', path, multipartBody(fields, bytes, filename)),
    withHeaders: (headers) => callerFor(transport, login, headers),
  };
}

const JSON_TYPE = { 'content-type': 'application/json' };
