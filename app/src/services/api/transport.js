import axios, { isAxiosError } from 'axios';
import { ApiError, OfflineError } from './errors.js';

const STALL_MS = 30_000;
// Only the API sets this header, so a reply without it came from something in between.
const TIME_HEADER = 'x-bmf-time';
const ACCESS_HEADER = 'x-bmf-access';

function errorBody({ data, headers, config }) {
  if (config.responseType !== 'arraybuffer') return data;
  const isJson = headers['content-type']?.includes('json');
  return isJson ? JSON.parse(new TextDecoder().decode(data)) : undefined;
}

/** Sends single requests, and tells the API's own answers from everything else. */
export function createTransport({ origin, clock, adapter, onConnectivity }) {
  const http = axios.create({
    baseURL: origin,
    allowAbsoluteUrls: false,
    // Expo's fetch refuses `{ uri }` form parts and reports no upload progress.
    adapter: adapter ?? ['xhr', 'http'],
    maxRedirects: 0,
    validateStatus: null,
  });
  let clockOffsetMs = null;
  let online = null;

  function setOnline(isOnline) {
    if (online === isOnline) return;
    online = isOnline;
    onConnectivity?.(isOnline);
  }

  /** Times out on silence, not on duration: a large file on a slow link may take any time. */
  async function exchange({ stallMs = STALL_MS, replyMs = stallMs, signal, ...config }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer;
    let settled = false;
    const allow = (delayMs) => {
      clock.clearTimeout(timer);
      if (!settled) timer = clock.setTimeout(abort, delayMs);
    };
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    allow(config.data ? stallMs : replyMs);
    try {
      return await http.request({
        ...config,
        signal: controller.signal,
        onUploadProgress(event) {
          allow(event.loaded === event.total ? replyMs : stallMs);
          if (!settled) config.onUploadProgress?.(event);
        },
        onDownloadProgress(event) {
          allow(stallMs);
          if (!settled) config.onDownloadProgress?.(event);
        },
      });
    } catch (cause) {
      if (signal?.aborted || !isAxiosError(cause)) throw cause;
      setOnline(false);
      throw new OfflineError(controller.signal.aborted ? 'stalled' : 'network', { cause });
    } finally {
      settled = true;
      clock.clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function send({ onAccess, ...config }) {
    const response = await exchange(config);
    const serverTime = Date.parse(response.headers[TIME_HEADER]);
    const isRedirect = response.status >= 300 && response.status < 400;
    if (Number.isNaN(serverTime) || isRedirect) {
      setOnline(false);
      throw new OfflineError('intercepted');
    }
    // A file may come from a cache, with the time at which it was first served.
    if (config.responseType !== 'arraybuffer') {
      clockOffsetMs = serverTime - clock.now();
      setOnline(true);
      if (response.headers[ACCESS_HEADER]) onAccess?.(response.headers[ACCESS_HEADER]);
    }
    if (response.status >= 400) throw new ApiError(response.status, errorBody(response));
    return response.data;
  }

  return { send, clockOffset: () => clockOffsetMs };
}
