/** The API's own refusal. */
export class ApiError extends Error {
  constructor(status, body) {
    super(body?.message ?? `The server answered ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code;
    this.fields = body?.fields;
    this.body = body;
  }
}

const OFFLINE_MESSAGES = {
  network: 'No connection',
  stalled: 'The connection stopped responding',
  intercepted: 'Something other than the server answered, such as a Wi-Fi sign-in page',
};

/** No answer came from the API itself. `reason` is `network`, `stalled` or `intercepted`. */
export class OfflineError extends Error {
  constructor(reason = 'network', options = undefined) {
    super(OFFLINE_MESSAGES[reason], options);
    this.name = 'OfflineError';
    this.reason = reason;
  }
}

/** Whether the caller's own `signal` ended the request. */
export { isCancel as isCancelled } from 'axios';
