import { Buffer } from 'node:buffer';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { AxiosError, CanceledError } from 'axios';
import { multipartOf } from '../../../server/test/support/callers.js';

const JSON_TYPE = { 'content-type': 'application/json; charset=utf-8' };

async function filesIn(form) {
  const files = [];
  let fields = {};
  for (const [name, value] of form) {
    if (typeof value === 'string') {
      fields[name] = value;
    } else {
      files.push({ name, fields, bytes: await value.arrayBuffer() });
      fields = {};
    }
  }
  return files;
}

async function toRequest(config) {
  const query = config.params ? `?${new URLSearchParams(config.params)}` : '';
  const headers = Object.fromEntries(
    Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const request = { method: config.method.toUpperCase(), url: config.url + query, headers };
  if (!(config.data instanceof FormData)) return { ...request, payload: config.data };
  const body = multipartOf(await filesIn(config.data));
  return { ...request, payload: body.payload, headers: { ...headers, ...body.headers } };
}

const aborted = (signal) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new CanceledError())),
  );

/**
 * Carries axios requests to `transport` in this process, through `network.route(request, forward)`,
 * which a test replaces to lose, delay or answer them.
 */
export function createNetwork(transport) {
  const busy = new Set();
  function track(promise) {
    const settled = Promise.allSettled([promise]).then(() => busy.delete(settled));
    busy.add(settled);
    return promise;
  }

  const network = {
    route: (request, forward) => forward(request),
    forward: (request) => track(transport(request)),

    /** `from` tells the requests of one device from another's. */
    adapterFor: (from) => async (config) => {
      const exchange = track(toRequest(config)).then((request) =>
        network.route({ ...request, from }, network.forward),
      );
      const { status, headers, bytes } = await Promise.race([exchange, aborted(config.signal)]);
      const data = config.responseType === 'arraybuffer' ? bytes : bytes.toString();
      return { status, headers, data, config };
    },

    /** Resolves once all that can happen without time passing has happened. */
    async settle() {
      do {
        await Promise.all(busy);
        await nextTurn();
      } while (busy.size > 0);
    },
  };
  return network;
}

const fail = (code) => Promise.reject(new AxiosError('Network Error', code));
const page = (status, headers) => ({ status, headers, bytes: Buffer.from('<h1>Guest Wi-Fi</h1>') });

/** Ways for a request to go wrong. Each is a route: `(request, forward)`. */
export const faults = {
  unreachable: () => fail('ERR_NETWORK'),
  badCertificate: () => fail('DEPTH_ZERO_SELF_SIGNED_CERT'),
  stalled: () => new Promise(() => {}),
  lostReply: (request, forward) => forward(request).then(faults.unreachable),
  captivePortal: async () => page(200, { 'content-type': 'text/html' }),
  redirect: async () => page(302, { location: '/guest' }),
  /** A proxy's own refusal, which is not the API's. */
  proxy: (status) => async () => page(status, { 'content-type': 'text/html' }),

  slow: (clock, delayMs) => async (request, forward) => {
    await new Promise((resolve) => clock.setTimeout(resolve, delayMs));
    return forward(request);
  },

  /** An answer as from the API, though the request never reaches it. */
  answer: (clock, status, body) => async () => ({
    status,
    headers: { ...JSON_TYPE, 'x-bmf-time': new Date(clock.now()).toISOString() },
    bytes: Buffer.from(JSON.stringify(body)),
  }),
};
