import { LIMITS, MEGABYTE } from '@bmf/rules/limits';
import { i18n } from '../../../i18n';
import { pickFiles } from '../../services/media/pickFiles';

// A browser often knows no type for a HEIC file, so it is named by its ending too.
const PLAN_TYPES = [
  'application/pdf',
  'image/*',
  ...(process.env.EXPO_OS === 'web' ? ['.heic', '.heif'] : []),
];

export const pickPlanFiles = (options) => pickFiles({ types: PLAN_TYPES, ...options });

/** Spares the planner a long upload that the server would refuse. */
export function checkPlanSize(file) {
  if (file.size > LIMITS.planOrDocumentBytes) {
    throw new Error(
      i18n.t('plan:upload.tooLarge', { limit: LIMITS.planOrDocumentBytes / MEGABYTE }),
    );
  }
}
