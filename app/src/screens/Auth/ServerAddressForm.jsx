import { serverAddressSchema } from '@bmf/rules/serverAddress';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/molecules/Form';
import { AuthForm } from '../../components/organisms/AuthForm';
import { useSession } from '../../context/SessionContext';

export function ServerAddressForm() {
  const { t } = useTranslation();
  const { connect } = useSession();
  return (
    <AuthForm
      title={t('account.serverTitle')}
      hint={t('account.serverHint')}
      submitLabel={t('account.connect')}
      schema={serverAddressSchema}
      initialValues={{ origin: '' }}
      onSubmit={({ origin }) => connect(origin)}
    >
      <FormText
        name="origin"
        label={t('account.server')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </AuthForm>
  );
}
