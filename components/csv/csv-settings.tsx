import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useSubscriberGate } from '@/hooks/billing/use-subscriber-gate';
import { useIsPro } from '@/lib/billing/subscription';
import { startExport, startImport, useCsvJobs } from '@/lib/csv/csv-jobs';
import { useProfile } from '@/lib/profiles/active-profile';

import { ImportResult } from './import-result';

export function CsvSettings(): ReactElement {
  const { t } = useTranslation();
  const gate = useSubscriberGate();
  const isPro = useIsPro();
  const profileId = useProfile(({ id }) => id);
  const { running, lastImport } = useCsvJobs();

  return (
    <Section title={t('csv.title')} hint={isPro ? t('csv.hint') : t('billing.locked')}>
      <Button
        variant="secondary"
        icon={isPro ? 'tray-arrow-up' : 'lock-outline'}
        label={t('csv.export')}
        disabled={running !== null}
        onPress={() => gate(startExport)}
        testID="csv-export"
      />
      <Button
        variant="secondary"
        icon={isPro ? 'tray-arrow-down' : 'lock-outline'}
        label={t('csv.import')}
        disabled={running !== null}
        onPress={() => gate(startImport)}
        testID="csv-import"
      />
      {running && (
        <Banner
          tone="info"
          icon="progress-clock"
          message={t(`csv.${running.job}`, { percent: Math.floor(running.share * 100) })}
          testID="csv-progress"
        />
      )}
      {lastImport?.owner === profileId && <ImportResult outcome={lastImport.outcome} />}
    </Section>
  );
}
