import { roleErrors, userSchema } from '@bmf/rules/accountSchemas';
import { ROLES } from '@bmf/rules/vocabulary';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldMessage } from '../../../components/atoms/FieldMessage';
import { Text } from '../../../components/atoms/Text';
import { Tick } from '../../../components/atoms/Tick';
import { ChipRow } from '../../../components/molecules/ChipRow';
import { FormEmail, FormText } from '../../../components/molecules/Form';
import { recordFormStyles as styles } from '../../../styles/recordFormStyles';
import { OrganisationField } from '../Office/OrganisationField';
import { RecordFormScreen } from '../Office/RecordFormScreen';
import { InvitationDialog } from './InvitationDialog';
import { TechnicianWarning } from './TechnicianWarning';

function RoleFields({ user }) {
  const { t } = useTranslation('office');
  const { values, initialValues, setValues, setFieldValue } = useFormikContext();
  const { role, isAdmin } = values;
  // Only a client has an organisation and only a planner the admin flag, so both follow the role.
  const chooseRole = (chosen) =>
    setValues({
      ...values,
      role: chosen,
      organisationId: chosen === 'client' ? initialValues.organisationId : '',
      isAdmin: chosen === 'planner' && initialValues.isAdmin,
    });
  return (
    <>
      <View>
        <ChipRow
          fill
          label={t('users.role')}
          options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
          value={role}
          onChange={(chosen) => chosen !== role && chooseRole(chosen)}
        />
        <FieldMessage hint={t(`users.roleHint.${role}`)} />
      </View>
      {role === 'client' && <OrganisationField />}
      {role === 'planner' && (
        <Tick checked={isAdmin} onPress={() => setFieldValue('isAdmin', !isAdmin)}>
          <Text style={styles.tickText}>{t('users.adminHint')}</Text>
        </Tick>
      )}
      {user.role === 'technician' && role !== user.role && <TechnicianWarning user={user} />}
    </>
  );
}

export default function UserFormScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const userId = route.params?.userId;
  const [invitation, setInvitation] = useState(null);

  function showLink(issued, form) {
    form.resetForm();
    setInvitation(issued);
  }

  return (
    <>
      <RecordFormScreen
        kind="users"
        id={userId}
        icon="account"
        schema={userSchema}
        check={roleErrors}
        defaults={{ role: 'technician', isAdmin: false }}
        submit={userId ? undefined : { label: t('users.createLink'), icon: 'link-variant' }}
        onCreated={showLink}
      >
        {(user) => (
          <>
            <FormText name="name" label={t('form.name')} autoComplete="off" autoFocus={!userId} />
            <FormEmail name="email" label={t('account.email')} autoComplete="off" />
            <RoleFields user={user} />
          </>
        )}
      </RecordFormScreen>
      {invitation && (
        <InvitationDialog invitation={invitation} onClose={() => navigation.goBack()} />
      )}
    </>
  );
}
