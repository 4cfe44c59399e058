import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { colours } from '../themes/theme';
import { screenLayout } from './screenLayout';

const Tabs = createMaterialTopTabNavigator();

const OPTIONS = {
  lazy: true,
  // A swipe would fight a list's own gestures.
  swipeEnabled: false,
  animationEnabled: false,
  tabBarActiveTintColor: colours.primary,
  tabBarInactiveTintColor: colours.textMuted,
  tabBarIndicatorStyle: { height: 4, backgroundColor: colours.accent },
  // Four labels must fit across a phone.
  tabBarItemStyle: { paddingHorizontal: 0 },
  tabBarLabelStyle: { fontSize: 13, fontWeight: '700' },
};

/** Top tabs inside a record: `tabs` are `{ name, title, render }`, named as in the route table. */
export function RecordTabs({ tabs }) {
  return (
    <Tabs.Navigator screenOptions={OPTIONS} screenLayout={screenLayout} backBehavior="none">
      {tabs.map(({ name, title, render }) => (
        <Tabs.Screen key={name} name={name} options={{ title }}>
          {render}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
