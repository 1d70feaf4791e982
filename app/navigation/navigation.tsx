import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { color } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';
import { navigationRef } from '@/lib/navigation/navigation-ref';

import { linking } from './linking';
import { ROOT_SCREENS } from './screens';
import { Stack } from './stack';
import { Tabs } from './tabs';

const screens = {
  Tabs: { title: 'common.appName', component: Tabs, options: { headerShown: false } },
  ...ROOT_SCREENS,
} as const;

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      colors: {
        ...DefaultTheme.colors,
        primary: accent.solid,
        background: color.page,
        text: color.text,
        border: color.border,
      },
    }),
    [accent],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack screens={screens} />
    </NavigationContainer>
  );
}
