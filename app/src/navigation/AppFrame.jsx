import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../components/atoms/Icon';
import { Strip } from '../components/molecules/Strip';
import { Toasts } from '../components/molecules/Toasts';
import { AccountProvider, useIsOnline } from '../context/AccountContext';
import { useSession } from '../context/SessionContext';
import { colours, paperThemeFor } from '../themes/theme';
import { onDemand } from './onDemand';
import { RootNavigator } from './RootNavigator';
import { screenLayout as Guarded } from './screenLayout';

const TabletProvider = onDemand(() => import('../context/TabletProvider'));

const PAPER_SETTINGS = { icon: Icon };

function SignedIn({ role }) {
  const { t } = useTranslation();
  const isTechnician = role === 'technician';
  return (
    <>
      {!useIsOnline() && (
        <Strip
          icon="cloud-off-outline"
          message={t(isTechnician ? 'offlineStripTechnician' : 'offlineStrip')}
        />
      )}
      {isTechnician ? (
        <TabletProvider>
          <RootNavigator />
        </TabletProvider>
      ) : (
        <RootNavigator />
      )}
    </>
  );
}

/** Everything that depends on who is signed in. */
export function AppFrame() {
  const { user, signIns } = useSession();
  return (
    <PaperProvider theme={paperThemeFor(user?.role)} settings={PAPER_SETTINGS}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.edges}>
        <View style={styles.content}>
          <Guarded>
            {user ? (
              <AccountProvider key={[signIns, user.role, user.isAdmin, user.organisationId].join()}>
                <SignedIn role={user.role} />
              </AccountProvider>
            ) : (
              <RootNavigator />
            )}
          </Guarded>
        </View>
      </SafeAreaView>
      <Toasts />
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  edges: { flex: 1, backgroundColor: colours.primary },
  content: { flex: 1, backgroundColor: colours.background },
});
