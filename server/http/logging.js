/** Logs name the path and the fault, never a query, header or body, which hold tokens and text. */
export const logSerializers = {
  req: (request) => ({ method: request.method, path: request.url.split('?')[0] }),
  err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
};
