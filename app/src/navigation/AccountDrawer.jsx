import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/atoms/Button';
import { Text } from '../components/atoms/Text';
import { Brand } from '../components/molecules/Brand';
import { useConfirm } from '../components/molecules/useConfirm';
import { useIsOnline } from '../context/AccountContext';
import { useSession } from '../context/SessionContext';
import { useTablet } from '../context/TabletContext';
import { colours, space } from '../themes/theme';

export function AccountDrawer({ navigation }) {
  const { t } = useTranslation();
  const { user, signOut } = useSession();
  const tablet = useTablet();
  const isOnline = useIsOnline();
  const isOpen = useDrawerStatus() === 'open';
  const { confirm, confirmation } = useConfirm();

  async function leave() {
    const count = tablet?.sync.status().waiting;
    const message = [
      count && t('account.signOutUnsent', { count }),
      !isOnline && t('account.signOutOffline'),
    ]
      .filter(Boolean)
      .join('\n\n');
    const question = {
      title: t('account.signOutTitle'),
      message,
      label: t('account.signOut'),
      icon: 'logout',
    };
    if (!message || (await confirm(question))) await signOut(user.id);
  }

  function changePassword() {
    navigation.closeDrawer();
    navigation.navigate('ChangePassword');
  }

  return (
    <ScrollView>
      <Brand style={styles.brand} />
      {/* A closed drawer's buttons must not take the keyboard's focus. */}
      {isOpen && (
        <View style={styles.content}>
          <View>
            <Text variant="title">{user.name}</Text>
            <Text muted>{user.email}</Text>
            <Text muted>{t(`role.${user.role}`)}</Text>
          </View>
          <Button
            mode="outlined"
            icon="key"
            label={t('screen.changePassword')}
            onPress={changePassword}
          />
          <Button icon="logout" label={t('account.signOut')} onPress={leave} />
        </View>
      )}
      {confirmation}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  brand: { padding: space.xl, backgroundColor: colours.primary },
  content: { padding: space.xl, gap: space.lg },
});
