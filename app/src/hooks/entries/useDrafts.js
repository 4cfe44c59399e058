import { i18n } from '../../../i18n';
import { useTablet } from '../../context/TabletContext';
import { draftsOf } from '../../repositories/draftRepository';
import { draftProblemMessage } from '../../utils/draftProblem';
import { showError, showSuccess } from '../../utils/toast';

export const showSaved = (entry) =>
  showSuccess(entry ? i18n.t('entry:savedAs', { label: entry.label }) : i18n.t('saved'));

function announce({ entry, saved, problem }) {
  if (saved) showSaved(entry);
  else showError({ message: problem ? draftProblemMessage(problem) : i18n.t('entry:unattended') });
}

export const useDrafts = () => draftsOf(useTablet(), announce);
