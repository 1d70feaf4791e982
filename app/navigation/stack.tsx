import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { color, FONT_FAMILY, typography } from '@/constants/theme';

import type { ScreenEntry } from './screen-table';

type Props = { screens: Record<string, Omit<ScreenEntry, 'path'>> };

const { Navigator, Screen } = createNativeStackNavigator();

const header: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: color.textSoft,
  headerTitleStyle: {
    fontFamily: FONT_FAMILY,
    fontSize: typography.header.fontSize,
    fontWeight: '700',
    color: color.text,
  },
};

export function Stack({ screens }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Navigator
      screenOptions={header}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {Object.entries(screens).map(([name, { title, component, options }]) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={() => ({ title: t(title), ...options })}
        />
      ))}
    </Navigator>
  );
}
