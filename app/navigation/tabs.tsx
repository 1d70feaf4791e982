import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { color, size, typography } from '@/constants/theme';

import { TABS } from './screens';
import { Stack } from './stack';

const BAR_HEIGHT = 56;

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: color.textFaint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {Object.entries(TABS).map(([name, { title, icon, screens }]) => (
        <Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color: tint }) => (
              <Icon name={icon} size={size.iconLarge} color={tint} />
            ),
          }}
        >
          {() => <Stack screens={screens} />}
        </Screen>
      ))}
    </Navigator>
  );
}
