import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { hasLocalLog, joinLocalLog } from '@/lib/account/local-log';
import { attempt } from '@/lib/notices/notices';

import { SignInForm, type SignInFormProps } from './sign-in-form';

type Props = Omit<SignInFormProps, 'onSignedIn'> & {
  /** The recovery code or the question may still follow. */
  onSignedIn?: () => void;
  onDone: () => void;
};

/** Sign-in, then the recovery code if there is a new one, then the question about the local log. */
export function SignInFlow({ onSignedIn, onDone, ...form }: Props): ReactElement {
  const { t } = useTranslation();
  const [recoveryCode, setRecoveryCode] = useState<string>();
  const [asksToJoin, setAsksToJoin] = useState(false);

  const askOrFinish = async (): Promise<void> =>
    (await hasLocalLog()) ? setAsksToJoin(true) : onDone();
  const goOn = async (code?: string): Promise<void> => {
    onSignedIn?.();
    return code ? setRecoveryCode(code) : askOrFinish();
  };
  const join = async (): Promise<unknown> => (await attempt(joinLocalLog)) && onDone();

  if (asksToJoin) {
    const footer = (
      <>
        <Button label={t('account.join.yes')} onPress={join} testID="join-log" />
        <Button
          variant="quiet"
          label={t('account.join.no')}
          onPress={onDone}
          testID="keep-log-apart"
        />
      </>
    );
    return (
      <Screen footer={footer}>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('account.join.title')}
          message={t('account.join.message')}
        />
      </Screen>
    );
  }
  if (recoveryCode) {
    return (
      <Screen
        footer={
          <Button
            label={t('account.code.kept')}
            onPress={() => attempt(askOrFinish)}
            testID="recovery-continue"
          />
        }
      >
        <EmptyState
          icon="key-outline"
          title={t('account.code.title')}
          message={t('account.code.message')}
        >
          <Card tinted style={styles.code}>
            <Text variant="number" centered selectable testID="recovery-code">
              {recoveryCode}
            </Text>
          </Card>
        </EmptyState>
      </Screen>
    );
  }
  return <SignInForm {...form} onSignedIn={goOn} />;
}

const styles = StyleSheet.create({
  code: { alignSelf: 'stretch', marginTop: space.gap, marginHorizontal: -space.section },
});
