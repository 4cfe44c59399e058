export const isLoopback = (host) =>
  ['localhost', '::1', '[::1]'].includes(host) || /^127(\.\d{1,3}){3}$/.test(host);

/** Reads a server's address as it is typed or pasted. Gives its `origin`, or an `error`. */
export function readServerAddress(typed) {
  const [, scheme = 'https', host, port = ''] =
    /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/u.exec(
      typed.trim().toLowerCase(),
    ) ?? [];
  if (!host) return { error: 'Enter an address such as field.example.com' };
  if (scheme === 'http' && !isLoopback(host)) {
    return { error: 'Use an https:// address, so that photos and passwords travel encrypted' };
  }
  // One server has one spelling, because a tablet's databases are filed under it.
  const isDefaultPort = port === (scheme === 'https' ? ':443' : ':80');
  return { origin: `${scheme}://${host}${isDefaultPort ? '' : port}` };
}
