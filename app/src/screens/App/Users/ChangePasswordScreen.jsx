import { changePasswordSchema } from '@bmf/rules/accountSchemas';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/atoms/Text';
import { FormPassword } from '../../../components/molecules/Form';
import { useRecordAction } from '../../../hooks/office/useRecords';
import { FormScreen } from '../../../navigation/FormScreen';
import { Screen } from '../../../navigation/Screen';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('office');
  const change = useRecordAction('users', 'changePassword', { success: t('password.changed') });

  async function submit(fields) {
    await change.submit(fields);
    navigation.goBack();
  }

  return (
    <Screen title={t('screen.changePassword')}>
      <FormScreen
        heading={t('account.password')}
        icon="key"
        schema={changePasswordSchema}
        initialValues={{ currentPassword: '', newPassword: '' }}
        onSubmit={submit}
      >
        <Text muted>{t('password.hint')}</Text>
        <FormPassword
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
        />
        <FormPassword
          name="newPassword"
          label={t('password.new')}
          hint={t('password.newHint')}
          autoComplete="new-password"
        />
      </FormScreen>
    </Screen>
  );
}
