import { object } from 'yup';
import { matching } from './fields.js';

const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/u;
const NOT_AN_ADDRESS = 'Enter an address such as field.example.com';

export const isLoopback = (host) =>
  ['localhost', '::1', '[::1]'].includes(host) || /^127(\.\d{1,3}){3}$/.test(host);

/** One server has one spelling, because a tablet's databases are filed under it. */
function toOrigin(typed) {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(typed.toLowerCase()) ?? [];
  const isDefaultPort = port === (scheme === 'https' ? ':443' : ':80');
  return host ? `${scheme}://${host}${isDefaultPort ? '' : port}` : typed;
}

function isEncryptedOrLocal(origin) {
  const [, scheme, host] = ADDRESS.exec(origin) ?? [];
  return scheme !== 'http' || isLoopback(host);
}

export const serverAddressSchema = object({
  origin: matching(ADDRESS, NOT_AN_ADDRESS, toOrigin)
    .required(NOT_AN_ADDRESS)
    .test(
      'tls',
      'Use an https:// address, so that photos and passwords travel encrypted',
      isEncryptedOrLocal,
    ),
});
