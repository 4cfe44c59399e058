import { signInSchema } from '@bmf/rules/accountSchemas';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { FormEmail, FormPassword } from '../../components/molecules/Form';
import { Notice } from '../../components/molecules/Notice';
import { AuthForm } from '../../components/organisms/AuthForm';
import { useSession } from '../../context/SessionContext';
import { useWaitingWork } from '../../hooks/account/useWaitingWork';
import { ServerAddressForm } from './ServerAddressForm';

function CredentialsForm() {
  const { t } = useTranslation();
  const { origin, signIn, wasRefused, canChooseServer, forgetServer } = useSession();
  const { owners } = useWaitingWork();
  const footer = (
    <>
      <Text variant="note" muted>
        {t('account.forgotten')}
      </Text>
      {owners.map(({ userId, name, waiting }) => (
        <Notice
          key={userId}
          tone="warning"
          icon="cloud-upload"
          message={t('account.workWaiting', { name, count: waiting })}
        />
      ))}
      {canChooseServer && (
        <Button mode="text" label={t('account.changeServer')} onPress={forgetServer} />
      )}
    </>
  );
  return (
    <AuthForm
      title={t('account.signIn')}
      hint={canChooseServer && origin}
      submitLabel={t('account.signIn')}
      schema={signInSchema}
      initialValues={{ email: '', password: '' }}
      onSubmit={(fields) => signIn('password', fields)}
      footer={footer}
    >
      {wasRefused && <Notice message={t('account.ended')} />}
      <FormEmail name="email" label={t('account.email')} autoComplete="username" />
      <FormPassword name="password" label={t('account.password')} autoComplete="current-password" />
    </AuthForm>
  );
}

export default function SignInScreen() {
  return useSession().origin ? <CredentialsForm /> : <ServerAddressForm />;
}
