import { DETAIL_FIELDS } from '@bmf/rules/entrySchemas';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice';
import { styles } from '../../../styles/entryPanelStyles';
import { draftProblemMessage } from '../../../utils/draftProblem';

/** What the office has said or done about this entry. */
export function OfficeNotices({ view: { entry, isGone, hasUnsavedWork }, isDone }) {
  const { t } = useTranslation('entry');
  const { failure, sentBack } = entry ?? {};
  return (
    <>
      {isDone && (
        <Notice
          icon="lock-outline"
          message={t(hasUnsavedWork ? 'notice.late' : 'notice.readOnly')}
        />
      )}
      {isGone && <Notice tone="warning" message={t('notice.gone')} />}
      {failure && <Notice tone="danger" title={t('notice.refused')} message={failure.message} />}
      {sentBack && (
        <Notice
          tone="warning"
          icon="comment-alert"
          title={t('notice.sentBack', { name: sentBack.byName })}
          message={sentBack.comment}
        />
      )}
    </>
  );
}

/** Why the work is not saved. It sits by the Save button, as the cause may be scrolled away. */
export function SaveNotice({ view: { problem, captures, hasUnsavedPhoto, isMoved } }) {
  const { t } = useTranslation('entry');
  const { errors, submitCount } = useFormikContext();
  const fields = DETAIL_FIELDS.filter((name) => errors[name])
    .map((name) => t(`field.${name}`))
    .join(', ');

  function failure() {
    // The slots say that the camera is denied.
    if (problem && problem.error.name !== 'CameraDeniedError') return draftProblemMessage(problem);
    if (fields && hasUnsavedPhoto) return t('invalidWithPhoto', { fields });
    if (fields && submitCount > 0) return t('invalid', { fields });
    return Object.values(captures).some(({ step }) => step === 'failed') && t('photoNotSaved');
  }

  const message = failure();
  if (message) return <Notice tone="danger" message={message} style={styles.saveNotice} />;
  return isMoved ? (
    <Notice icon="cursor-move" message={t('pinMoved')} style={styles.saveNotice} />
  ) : null;
}
