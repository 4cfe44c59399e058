import { setupSchema } from '@bmf/rules/accountSchemas';
import { useTranslation } from 'react-i18next';
import { FormEmail, FormPassword, FormText } from '../../components/molecules/Form';
import { AuthForm, LinkError } from '../../components/organisms/AuthForm';
import { useSession } from '../../context/SessionContext';

export default function SetupScreen({ route }) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  return (
    <AuthForm
      title={t('account.setupTitle')}
      hint={t('account.setupHint')}
      submitLabel={t('account.setUp')}
      schema={setupSchema}
      initialValues={{ token: route.params?.token ?? '', name: '', email: '', password: '' }}
      onSubmit={(fields) => signIn('setup', fields)}
    >
      <FormText name="name" label={t('account.name')} autoComplete="name" />
      <FormEmail name="email" label={t('account.email')} autoComplete="username" />
      <FormPassword name="password" label={t('account.newPassword')} autoComplete="new-password" />
      <LinkError />
    </AuthForm>
  );
}
