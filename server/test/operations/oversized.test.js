import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import { LIMITS, MEGABYTE } from '#rules/limits';
import { multipartBody } from '../support/callers.js';
import { BMF, photoFile, planFile, workshop } from './support.js';

const [node, script] = BMF;
// Only Linux can cap all of a process's memory. The JavaScript heap is capped everywhere.
const CAP = process.platform === 'linux' ? ['prlimit', `--data=${1024 * MEGABYTE}`] : [];
const CAPPED_SERVER = [...CAP, node, '--max-old-space-size=128', script, 'serve'];
const TIME_CAP = { timeout: 60_000 };
// Twice the memory cap: a server that kept what it was sent would die.
const FLOOD_BYTES = 2048 * MEGABYTE;
const HUGE_SIDE_PX = 30_000;

async function hugePng() {
  const { buffer } = await planFile();
  for (const offset of [16, 20]) buffer.writeUInt32BE(HUGE_SIDE_PX, offset);
  buffer.writeUInt32BE(crc32(buffer.subarray(12, 29)), 29);
  return buffer;
}

async function hugeJpeg() {
  const { buffer } = await photoFile();
  const frame = buffer.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) buffer.writeUInt16BE(HUGE_SIDE_PX, frame + offset);
  return buffer;
}

/** The start of a body, then more than the server could hold, with no length declared. */
function* flood(start) {
  yield start;
  const chunk = Buffer.alloc(MEGABYTE, 'a');
  for (let sent = 0; sent < FLOOD_BYTES; sent += chunk.length) yield chunk;
}

test('each oversized input is refused, and the server carries on', async (t) => {
  const { env, server, firm, site } = await (
    await workshop(t)
  ).startFirm({ command: CAPPED_SERVER });
  const entry = await firm.addEntry(site);
  const buildingId = site.building.id;
  const storedFiles = () => readdir(`${env.DATA_DIR}/files`, { recursive: true });
  const storedAtStart = await storedFiles();

  function refuses(what, route, message, makeRequest) {
    return t.test(`${route.replace(/[\da-f-]{36}/, ':id')}: ${what}`, TIME_CAP, async () => {
      const { headers, payload } = await makeRequest();
      const caller = route.startsWith('/entries') ? site.technician : firm.planner;
      const request = http.request(`${server.url}/api${route}`, {
        method: 'POST',
        headers: { ...headers, authorization: `Bearer ${caller.accessToken}` },
      });
      if (Buffer.isBuffer(payload)) request.end(payload);
      else Readable.from(payload).pipe(request);
      const [reply] = await once(request, 'response');
      const body = await json(reply);
      request.destroy();
      assert.equal(reply.statusCode, 413);
      assert.match(body.message, message);
      assert.equal((await firm.planner.api.get('/health')).ok, true);
    });
  }

  const headers = { 'content-type': 'application/json' };
  const name = 'a'.repeat(LIMITS.jsonBytes);
  await refuses('just too much JSON', '/organisations', /1 MB/, () => ({
    headers,
    payload: Buffer.from(JSON.stringify({ name })),
  }));
  await refuses('endless JSON', '/organisations', /1 MB/, () => ({
    headers,
    payload: flood('{"name":"'),
  }));

  const big = LIMITS.planOrDocumentBytes;
  const taken = { capturedAt: new Date().toISOString() };
  for (const [route, fields, limit] of [
    [`/entries/${entry.id}/photos/before`, taken, LIMITS.photoBytes],
    ['/floor-plans', { buildingId, floorLabel: 'Roof' }, big],
    [`/floor-plans/${site.plan.id}/revisions`, {}, big],
    ['/documents', { buildingId, title: 'Survey', category: 'report' }, big],
  ]) {
    const inMegabytes = new RegExp(`${limit / MEGABYTE} MB`);
    const form = (bytes) => multipartBody(fields, bytes);
    await refuses('one byte too many', route, inMegabytes, () => form(Buffer.alloc(limit + 1)));
    await refuses('an endless file', route, inMegabytes, () => {
      const { payload, ...rest } = form('FILE');
      return { ...rest, payload: flood(payload.subarray(0, payload.indexOf('FILE'))) };
    });
    for (const huge of [hugePng, hugeJpeg]) {
      await refuses(huge.name, route, /250 megapixels/, async () => form(await huge()));
    }
  }

  assert.deepEqual(await storedFiles(), storedAtStart);
  assert.equal((await firm.addEntry(site, { status: 'finished' })).status, 'finished');
});
