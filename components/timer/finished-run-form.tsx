import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionForm } from '@/components/sessions/session-form';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { Run } from '@/core/timer/run';
import { needsLateAnswer, sessionOf } from '@/core/timer/run-session';
import { useUnsavedRun } from '@/hooks/timer/use-unsaved-run';
import { returnToToday, useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';
import { confirm } from '@/lib/dialogs/confirm';
import { attempt } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';
import { discardRun, saveRunAsSession, undoFinish } from '@/lib/timer/run-actions';
import { savedRun } from '@/lib/timer/run-store';

import { LateQuestion } from './late-question';

type Props = { run: Run };

function RunForm({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initial] = useState(() => sessionOf(run, Date.now()));

  const remove = async (): Promise<boolean> => {
    const isSure = await confirm({
      title: t('timer.finish.deleteTitle'),
      message: t('timer.finish.deleteMessage'),
      action: t('common.delete'),
    });
    if (isSure && savedRun.get()?.id === run.id) await discardRun();
    return isSure;
  };
  const resume = async (): Promise<void> => {
    await undoFinish();
    navigation.replace('Timer', { activity: run.activity });
  };

  return (
    <SessionForm
      initial={initial}
      onSave={saveRunAsSession}
      onDelete={remove}
      onDone={() => returnToToday(navigation)}
    >
      {run.lateAnswer === null && (
        <Button
          variant="secondary"
          icon="play"
          label={t('timer.finish.slip')}
          onPress={() => attempt(resume)}
          testID="timer-undo-finish"
        />
      )}
    </SessionForm>
  );
}

/** What follows Finish: the question if it came late, then the form. */
export function FinishedRunForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { run: id } = useParams<'Log'>();
  const profileId = useProfile((profile) => profile.id);
  const unsaved = useUnsavedRun();
  // Saving clears the run a moment before the screen closes, so the form keeps its own copy.
  const [run, setRun] = useState<Run>();
  if (unsaved && unsaved.id === id && unsaved !== run) setRun(unsaved);

  useLayoutEffect(() => navigation.setOptions({ title: t('timer.finish.title') }), [navigation, t]);

  if (run && run.id === id && run.profileId === profileId) {
    if (needsLateAnswer(run)) return <LateQuestion run={run} />;
    return <RunForm key={`${run.id}:${run.revision}`} run={run} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="timer-outline"
        title={t('timer.finish.goneTitle')}
        message={t('timer.finish.goneMessage')}
        action={{ label: t('timer.finish.toToday'), onPress: () => returnToToday(navigation) }}
      />
    </Screen>
  );
}
