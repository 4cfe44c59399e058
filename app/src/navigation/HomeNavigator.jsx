import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/atoms/Icon';
import { colours, sizes } from '../themes/theme';
import { AccountDrawer } from './AccountDrawer';
import { screenLayout } from './screenLayout';

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

const TAB_OPTIONS = {
  headerShown: false,
  tabBarActiveTintColor: colours.primary,
  tabBarActiveBackgroundColor: colours.selected,
  tabBarInactiveTintColor: colours.textMuted,
  tabBarLabelStyle: { fontWeight: '700' },
  tabBarStyle: { height: sizes.header },
};

function SectionTabs({ sections }) {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={TAB_OPTIONS}
      screenLayout={screenLayout}
      backBehavior="fullHistory"
      safeAreaInsets={{ bottom: 0 }}
      tabBar={sections.length === 1 ? () => null : undefined}
    >
      {sections.map(({ name, component, section }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(section.title),
            tabBarIcon: ({ color }) => <Icon name={section.icon} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

export function HomeNavigator({ sections }) {
  return (
    <Drawer.Navigator
      screenOptions={{ headerShown: false, drawerType: 'front' }}
      drawerContent={(props) => <AccountDrawer {...props} />}
    >
      <Drawer.Screen name="Sections">{() => <SectionTabs sections={sections} />}</Drawer.Screen>
    </Drawer.Navigator>
  );
}
