import type { LinkingOptions } from '@react-navigation/native';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

import { linkToOpen } from '@/lib/device/incoming-links';
import type { Routes } from '@/lib/navigation/routes';

import type { ScreenTable } from './screen-table';
import { ROOT_SCREENS, TABS } from './screens';

function mapValues<From, To>(
  record: Record<string, From>,
  map: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value)]));
}

function pathsOf(screens: ScreenTable): object {
  return mapValues(screens, ({ path, parse }) => ({ path, parse }));
}

/** Each stack names its first screen, so that a link to a deeper one has somewhere to go back to. */
const config = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: mapValues(TABS, ({ screens }) => ({
        initialRouteName: Object.keys(screens)[0],
        screens: pathsOf(screens),
      })),
    },
    ...pathsOf(ROOT_SCREENS),
  },
};

const linkDomain: unknown = Constants.expoConfig?.extra?.linkDomain;

/** A browser uses only `config`: its address bar keeps the link through sign-in. */
export const linking = {
  prefixes: [createURL('/'), ...(typeof linkDomain === 'string' ? [`https://${linkDomain}`] : [])],
  getInitialURL: linkToOpen,
  config,
} as LinkingOptions<Routes>;
