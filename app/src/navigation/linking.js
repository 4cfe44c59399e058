import { createURL } from 'expo-linking';

const addressesOf = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, alias, tabs }) => [name, { path, alias, screens: tabs }]),
  );

/** The web addresses and deep links of one role's routes. Back from a deep link leads home. */
export function linkingFor({ sections, screens }) {
  const home = { Home: { screens: { Sections: { screens: addressesOf(sections) } } } };
  return {
    prefixes: [createURL('/')],
    config:
      sections.length > 0
        ? { initialRouteName: 'Home', screens: { ...home, ...addressesOf(screens) } }
        : { screens: addressesOf(screens) },
  };
}

/** The arguments of `navigate` that lead to a section from anywhere. */
export const toSection = (name) => [
  'Home',
  { screen: 'Sections', params: { screen: name } },
  { pop: true },
];
