import { acceptInviteSchema } from '@bmf/rules/accountSchemas';
import { useTranslation } from 'react-i18next';
import { FormPassword } from '../../components/molecules/Form';
import { AuthForm, LinkError } from '../../components/organisms/AuthForm';
import { useSession } from '../../context/SessionContext';

export default function InvitationScreen({ route }) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  return (
    <AuthForm
      title={t('account.inviteTitle')}
      hint={t('account.inviteHint')}
      submitLabel={t('account.acceptInvite')}
      schema={acceptInviteSchema}
      initialValues={{ token: route.params?.token ?? '', password: '' }}
      onSubmit={(fields) => signIn('invitation', fields)}
    >
      <FormPassword name="password" label={t('account.newPassword')} autoComplete="new-password" />
      <LinkError />
    </AuthForm>
  );
}
