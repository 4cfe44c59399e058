import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Text } from '../../../components/atoms/Text';
import { FormDialog } from '../../../components/molecules/FormDialog';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { RecordList } from '../../../components/organisms/RecordList';
import { UserCard } from '../../../components/organisms/UserCard';
import { useUser } from '../../../context/SessionContext';
import { useAllRecords, useRecordAction, useRecords } from '../../../hooks/office/useRecords';
import { Screen } from '../../../navigation/Screen';
import { showError } from '../../../utils/toast';
import { InvitationDialog } from './InvitationDialog';
import { TechnicianWarning } from './TechnicianWarning';

const NO_FIELDS = object({});

function DeactivateDialog({ user, onClose }) {
  const { t } = useTranslation('office');
  const { id, name } = user;
  const update = useRecordAction('users', 'update', { success: t('users.deactivated', { name }) });
  return (
    <FormDialog
      title={t('users.deactivateTitle', { name })}
      schema={NO_FIELDS}
      initialValues={{}}
      submit={{ label: t('users.deactivate'), icon: 'account-off', tone: 'danger' }}
      onSubmit={() => update.submit({ id, active: false })}
      onClose={onClose}
    >
      <Text>{t('users.deactivateHint')}</Text>
      {user.role === 'technician' && <TechnicianWarning user={user} />}
    </FormDialog>
  );
}

export default function UsersScreen({ navigation }) {
  const { t } = useTranslation('office');
  const me = useUser();
  const query = useRecords('users');
  const organisations = useAllRecords('organisations').data ?? [];
  const organisationNames = new Map(organisations.map(({ id, name }) => [id, name]));
  const update = useRecordAction('users', 'update', { success: t('users.reactivated') });
  const inviteAgain = useRecordAction('users', 'inviteAgain');
  const { confirm, confirmation } = useConfirm();
  const [invitation, setInvitation] = useState(null);
  const [leaving, setLeaving] = useState(null);
  const linkLook = { label: t('users.newLink'), icon: 'link-variant' };

  async function issueLink({ id, name }) {
    const question = { title: t('users.newLinkTitle', { name }), message: t('users.newLinkHint') };
    if (await confirm({ ...question, ...linkLook }))
      await inviteAgain.submit({ id }).then(setInvitation, showError);
  }

  function actionsOf(user) {
    const { id } = user;
    const edit = {
      label: t('edit'),
      icon: 'pencil',
      onPress: () => navigation.navigate('UserForm', { userId: id }),
    };
    if (!user.active) {
      const onPress = () => update.run({ id, active: true });
      return [edit, { label: t('users.reactivate'), icon: 'account-check', onPress }];
    }
    return [
      edit,
      { ...linkLook, onPress: () => issueLink(user) },
      { label: t('users.deactivate'), icon: 'account-off', onPress: () => setLeaving(user) },
    ];
  }

  return (
    <Screen title={t('screen.users')}>
      <RecordList
        query={query}
        hint={t('users.hint')}
        add={{
          label: t('users.add'),
          icon: 'account-plus',
          onPress: () => navigation.navigate('UserForm'),
        }}
        empty={{ icon: 'account-group', title: t('users.none') }}
        renderCard={(user) => (
          <UserCard
            user={user}
            isMe={user.id === me.id}
            organisationName={organisationNames.get(user.organisationId)}
            actions={actionsOf(user)}
          />
        )}
      />
      {leaving && <DeactivateDialog user={leaving} onClose={() => setLeaving(null)} />}
      {invitation && (
        <InvitationDialog invitation={invitation} onClose={() => setInvitation(null)} />
      )}
      {confirmation}
    </Screen>
  );
}
