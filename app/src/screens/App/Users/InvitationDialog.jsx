import { LIMITS } from '@bmf/rules/limits';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { Dialog } from '../../../components/molecules/Dialog';
import { Notice } from '../../../components/molecules/Notice';
import { useInvitationSharing } from '../../../hooks/office/useInvitationSharing';
import { recordFormStyles as styles } from '../../../styles/recordFormStyles';

/** A link that the server has just issued, and shows only this once. */
export function InvitationDialog({ invitation, onClose }) {
  const { t } = useTranslation('office');
  const { user, inviteUrl } = invitation;
  const words = { name: user.name, email: user.email, inviteUrl, days: LIMITS.invitationDays };
  const { outcome, copy, mail } = useInvitationSharing(invitation, {
    subject: t('invitation.subject', { appName: t('appName') }),
    body: t('invitation.body', words),
  });
  const actions = (
    <>
      <Button mode="outlined" icon="email-outline" label={t('invitation.mail')} onPress={mail} />
      <Button icon="content-copy" label={t('invitation.copy')} onPress={copy} />
    </>
  );
  return (
    <Dialog title={t('invitation.title', words)} actions={actions} onClose={onClose}>
      <Text>{t('invitation.hint', words)}</Text>
      <Text selectable testID="invitation-link" variant="note" style={styles.link}>
        {inviteUrl}
      </Text>
      {outcome && (
        <Notice
          tone={outcome === 'copied' ? 'success' : 'danger'}
          message={t(`invitation.${outcome}`)}
        />
      )}
    </Dialog>
  );
}
