import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyRules } from '@/components/safety/safety-rules';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';
import { attempt } from '@/lib/notices/notices';
import { updateSettings, useSettings } from '@/lib/settings/settings';

export function SafetyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timerParams = useParams<'Safety'>();
  const isAcknowledged = useSettings().safetyAcknowledgedAt !== null;
  const [checked, setChecked] = useState(isAcknowledged);

  const proceed = (): Promise<boolean> =>
    attempt(async () => {
      if (!isAcknowledged) await updateSettings({ safetyAcknowledgedAt: Date.now() });
      if (timerParams.activity) navigation.replace('Timer', timerParams);
      else navigation.goBack();
    });

  const footer = (
    <>
      <Checkbox
        label={t('safety.acknowledge')}
        checked={checked}
        onChange={setChecked}
        testID="safety-check"
      />
      <Button
        label={t('common.continue')}
        disabled={!checked}
        onPress={proceed}
        testID="safety-continue"
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <SafetyRules />
    </Screen>
  );
}
