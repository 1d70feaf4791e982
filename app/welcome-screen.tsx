import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { SignInFlow } from '@/components/account/sign-in-flow';
import { LocaleSettings } from '@/components/settings/locale-settings';
import { Text } from '@/components/ui/text';
import { color, radius, space } from '@/constants/theme';
import { attempt } from '@/lib/notices/notices';
import { welcomed } from '@/lib/onboarding';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const enter = (): Promise<boolean> => attempt(() => welcomed.set(true));
  return (
    <SignInFlow onDone={enter} onSkip={enter}>
      <View style={styles.hero}>
        <Image source={require('@/assets/images/icon.png')} aria-hidden style={styles.mark} />
        <Text variant="figure" role="heading" aria-level={1}>
          {t('common.appName')}
        </Text>
        <Text color={color.textSoft} centered>
          {t('settings.welcome')}
        </Text>
      </View>
      <LocaleSettings />
    </SignInFlow>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.gap, paddingTop: space.section },
  mark: { width: 64, height: 64, borderRadius: radius.hero },
});
