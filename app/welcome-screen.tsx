import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { LocaleSettings } from '@/components/settings/locale-settings';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { color, radius, space } from '@/constants/theme';
import { attempt } from '@/lib/notices/notices';
import { welcomed } from '@/lib/onboarding';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      label={t('common.continue')}
      onPress={() => attempt(() => welcomed.set(true))}
      testID="skip-account"
    />
  );
  return (
    <Screen footer={footer}>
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.gap, paddingTop: space.section },
  mark: { width: 64, height: 64, borderRadius: radius.hero },
});
