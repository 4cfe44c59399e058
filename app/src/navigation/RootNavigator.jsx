import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { routesFor } from '../data/routes';
import { colours, fonts } from '../themes/theme';
import { HomeNavigator } from './HomeNavigator';
import { linkingFor } from './linking';
import { onDemand } from './onDemand';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  fonts,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.primary,
    background: colours.background,
    text: colours.text,
    border: colours.border,
  },
};

const withComponent = (route) => ({ ...route, component: onDemand(route.load) });
const drawable = ({ sections, screens }) => ({
  sections: sections.map(withComponent),
  screens: screens.map(withComponent),
});

/** The signed-out stack, or one role's. It is mounted afresh when the user or their role changes. */
export function RootNavigator() {
  const { t } = useTranslation();
  const { user, opensAtHome } = useSession();
  const [routes] = useState(() => drawable(routesFor(user)));
  const [linking] = useState(() => linkingFor(routes));
  const formatter = (options) => [options?.title, t('appName')].filter(Boolean).join(' · ');
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter }}
      initialState={opensAtHome ? { routes: [{ name: user ? 'Home' : 'SignIn' }] } : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {user && (
          <Stack.Screen name="Home">
            {() => <HomeNavigator sections={routes.sections} />}
          </Stack.Screen>
        )}
        {routes.screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
