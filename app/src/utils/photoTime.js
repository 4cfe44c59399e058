import { offsetMinutes } from '@bmf/rules/captureTime';
import { i18n } from '../../i18n';
import { formatDateTime, formatUtcDateTime } from './format';

/** When a photo was taken, as the camera's own clock showed it if its offset is known. */
export function formatCaptureTime({ capturedAt, capturedOffset }) {
  if (!capturedOffset) return formatDateTime(capturedAt);
  const time = formatUtcDateTime(Date.parse(capturedAt) + offsetMinutes(capturedOffset) * 60_000);
  return i18n.t('entry:photo.inOffset', { time, offset: capturedOffset });
}
