import { LIMITS } from '@bmf/rules/limits';
import { i18n } from '../../i18n';
import { errorMessage } from './errors';

const WORDS_BY_ERROR = {
  CameraDeniedError: 'camera.denied',
  PictureTooLargeError: 'problem.tooLarge',
  UnreadablePictureError: 'problem.unreadable',
};

/** What went wrong in an entry's draft, and why, in a person's words. */
export function draftProblemMessage({ during, error }) {
  const known = WORDS_BY_ERROR[error.name];
  if (known) return i18n.t(`entry:${known}`, { megapixels: LIMITS.picturePixels / 1e6 });
  return `${i18n.t(`entry:problem.${during}`)} ${errorMessage(error)}`;
}
