import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { LIMITS, MEGABYTE } from '#rules/limits';
import { borrowBuffer, BUFFER_COUNT, giveBack } from '../../files/buffers.js';
import { answered, jpeg, multipartBody, ok, sha256Of, sharedFirm } from '../support/index.js';

const firm = await sharedFirm({ fastifyOptions: { forceCloseConnections: true } });
const { planner, technician } = firm;
const origin = await firm.app.listen({ host: '127.0.0.1', port: 0 });
const site = await firm.newSite();
const entry = await firm.addEntry(site);
const photoPath = `/api/entries/${entry.id}/photos/before`;

const formOf = (bytes) => multipartBody({ capturedAt: firm.stamp() }, bytes);

/** Begins an upload over a real connection, and leaves it to the test to finish. */
function beginUpload(headers, { token = technician.login.accessToken, path = photoPath } = {}) {
  const authorization = `Bearer ${token}`;
  const sending = request(origin + path, {
    method: 'POST',
    headers: { ...headers, authorization },
  });
  const answer = once(sending, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  return { sending, answer };
}

test("an upload's body is read before it is answered 401", async () => {
  const { headers, payload } = formOf(Buffer.alloc(2 * MEGABYTE));
  const { sending, answer } = beginUpload(headers, { token: 'expired' });
  sending.write(payload.subarray(0, MEGABYTE));
  assert.equal(await Promise.race([answer, pause(200, 'unanswered')]), 'unanswered');

  sending.end(payload.subarray(MEGABYTE));
  await answered(answer, 401, 'not_signed_in');
});

test('an oversized photo is refused before its end, whether or not it declares its size', async () => {
  const { headers, payload } = formOf(Buffer.alloc(LIMITS.photoBytes + 4 * MEGABYTE));
  const keys = firm.files.keys();
  const cases = [
    [{ ...headers, 'content-length': payload.length }, 1000],
    [headers, LIMITS.photoBytes + 2 * MEGABYTE],
  ];
  for (const [given, sentBytes] of cases) {
    const { sending, answer } = beginUpload(given);
    sending.write(payload.subarray(0, sentBytes));
    assert.equal((await answered(answer, 413)).message, 'A photo can be at most 25 MB');
    sending.destroy();
  }
  assert.deepEqual(firm.files.keys(), keys);
});

test('an upload that is cut off stores nothing', async () => {
  const { headers, payload } = formOf(await jpeg());
  const cut = payload.subarray(0, -30);
  const keys = firm.files.keys();
  await answered(technician.send('POST', photoPath, { headers, payload: cut }), 422);

  const { sending, answer } = beginUpload(headers);
  sending.write(cut);
  await pause(100);
  sending.destroy();
  await assert.rejects(answer);

  assert.equal((await firm.storedEntry(entry)).status, 'open');
  assert.deepEqual(firm.files.keys(), keys);
});

test('a JSON body that is too large or unreadable is refused with its cause', async () => {
  const refusal = async (payload, status) => {
    const headers = { 'content-type': 'application/json' };
    return (await answered(planner.send('POST', '/organisations', { headers, payload }), status))
      .message;
  };
  assert.match(await refusal(JSON.stringify({ name: 'n'.repeat(MEGABYTE) }), 413), /1 MB/);
  assert.match(await refusal('{"name":', 422), /not valid JSON/);
  assert.match(await refusal('[]', 422), /JSON object/);
  assert.match(await refusal('', 422), /Enter a name/);
  assert.match(await refusal('{"name":"a\\u0000"}', 422), /control character/);
  await ok(planner.post('/organisations', { name: 'Odd keys', constructor: 1 }));
});

test('a long reply is compressed, except for a caller on the same machine', async () => {
  const encodingFor = async (remoteAddress) => {
    const headers = {
      authorization: `Bearer ${planner.login.accessToken}`,
      'accept-encoding': 'gzip',
    };
    return (await firm.app.inject({ url: '/api/users', headers, remoteAddress })).headers[
      'content-encoding'
    ];
  };
  assert.equal(await encodingFor('192.0.2.1'), 'gzip');
  assert.equal(await encodingFor('127.0.0.1'), undefined);
});

test('stalled uploads hold up no other, and each keeps its own bytes', async () => {
  const path = `/api/entries/${(await firm.addEntry(site)).id}/photos/before`;
  async function beginStalled() {
    const bytes = await jpeg();
    const { headers, payload } = formOf(bytes);
    const { sending, answer } = beginUpload(
      { ...headers, 'content-length': payload.length },
      { path },
    );
    sending.write(payload.subarray(0, -60));
    return async function finish() {
      sending.end(payload.subarray(-60));
      const { url, sha256 } = await ok(answer);
      assert.equal(sha256, sha256Of(bytes));
      assert.deepEqual((await technician.get(url)).bytes, bytes);
    };
  }
  const stalled = await Promise.all(Array.from({ length: BUFFER_COUNT * 2 }, beginStalled));
  await pause(100);

  await stalled.pop()();
  await Promise.all(stalled.map((finish) => finish()));
});

test('senders who leave, in mid-upload or while they wait, keep no buffer', async () => {
  const { headers, payload } = formOf(await jpeg());
  const begun = Array.from({ length: BUFFER_COUNT * 2 }, () =>
    beginUpload({ ...headers, 'content-length': payload.length }),
  );
  for (const { sending } of begun) sending.write(payload.subarray(0, -60));
  await pause(300);
  for (const { sending } of begun.reverse()) sending.destroy();
  await Promise.all(begun.map(({ answer }) => assert.rejects(answer)));

  const buffers = await Promise.all(Array.from({ length: BUFFER_COUNT }, borrowBuffer));
  assert.equal(new Set(buffers.filter(Boolean)).size, BUFFER_COUNT);
  buffers.forEach(giveBack);
});
