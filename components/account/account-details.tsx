import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { DISPLAY_NAME_MAX_LENGTH } from '@/core/api/account';
import { returnToToday, useAppNavigation } from '@/hooks/use-app-navigation';
import { deleteAccount, hasOwnRun, signOut } from '@/lib/account/sign-out';
import { useSignedInUser } from '@/lib/account/signed-in';
import { renameUser } from '@/lib/account/user';
import { attemptOnline } from '@/lib/api/show-api-failure';
import { confirm } from '@/lib/dialogs/confirm';
import { showNotice } from '@/lib/notices/notices';

import { SyncStatus } from './sync-status';

export function AccountDetails(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const savedName = useSignedInUser()?.displayName ?? '';
  const [name, setName] = useState(savedName);
  const [password, setPassword] = useState('');

  const leave = async (how: () => Promise<void>): Promise<void> => {
    if (hasOwnRun()) showNotice({ message: t('account.finishRunFirst'), failed: true });
    else if (await attemptOnline(how)) returnToToday(navigation);
  };
  const remove = async (): Promise<void> => {
    const question = {
      title: t('account.delete.title'),
      message: t('account.delete.hint'),
      action: t('common.delete'),
    };
    if (await confirm(question)) await leave(() => deleteAccount(password));
  };

  return (
    <Screen>
      <Section title={t('account.sync.title')}>
        <SyncStatus />
      </Section>
      <Section title={t('account.displayName')}>
        <TextField
          label={t('account.displayName')}
          value={name}
          onChangeText={setName}
          maxLength={DISPLAY_NAME_MAX_LENGTH}
          testID="field-name"
        />
        {name.trim() !== savedName && (
          <Button label={t('common.save')} onPress={() => attemptOnline(() => renameUser(name))} />
        )}
      </Section>
      <Button
        variant="secondary"
        icon="logout"
        label={t('account.signOut')}
        onPress={() => leave(signOut)}
        testID="sign-out"
      />
      <Section title={t('account.delete.title')} hint={t('account.delete.hint')}>
        <TextField
          label={t('account.password')}
          placeholder={t('account.password')}
          value={password}
          onChangeText={setPassword}
          secureTextEntry
          testID="delete-password"
        />
        <Button
          variant="danger"
          label={t('account.delete.action')}
          disabled={!password}
          onPress={remove}
          testID="delete-account"
        />
      </Section>
    </Screen>
  );
}
