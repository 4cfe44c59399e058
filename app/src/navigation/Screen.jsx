import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, HeaderButton } from '../components/organisms/Header';
import { useUser } from '../context/SessionContext';
import { HeldBadge, SyncBadge } from './HeaderBadges';

/** A signed-in screen's frame: the header, with `actions` (HeaderButtons) and the role's badge. */
export function Screen({ title, subtitle, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useUser()?.role;
  const { top } = useSafeAreaInsets();
  const isSection = navigation.getState().type === 'tab';

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const leading = isSection ? (
    <HeaderButton icon="menu" label={t('menu')} onPress={() => navigation.openDrawer()} />
  ) : (
    <HeaderButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
  );
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
      <Header leading={leading} title={title} subtitle={subtitle}>
        {actions}
        {role === 'technician' && <SyncBadge />}
        {role === 'planner' && <HeldBadge />}
      </Header>
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
