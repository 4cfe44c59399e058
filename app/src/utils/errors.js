import { i18n } from '../../i18n';
import { OfflineError } from '../services/api/errors.js';

export const errorMessage = (error) =>
  error instanceof OfflineError ? i18n.t('noConnection') : error.message;

/** The server answered, and asking again will not change its answer. */
export const isRefusal = (error) =>
  error?.status >= 400 && error.status < 500 && error.status !== 429;
