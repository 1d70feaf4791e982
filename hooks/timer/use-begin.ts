import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Setup } from '@/core/timer/setup';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { beginWithCues } from '@/lib/cues/begin-with-cues';
import { confirm } from '@/lib/dialogs/confirm';
import { attempt, showNotice } from '@/lib/notices/notices';
import { answerLateFinish, type BeginOptions } from '@/lib/timer/run-actions';

import { useUnsavedRun } from './use-unsaved-run';

type Begin = (setup: Setup, options: BeginOptions) => Promise<void>;

/** Begins a run, or leads to whatever stands in its way. */
export function useBegin(): Begin {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsaved = useUnsavedRun();
  const isBusy = useRef(false);

  const begin: Begin = async (setup, options) => {
    const result = await beginWithCues(setup, options);
    if (result === 'begun') return;
    if (result === 'under_way') return showNotice({ message: t('timer.setup.underWay') });
    if (unsaved) {
      showNotice({ message: t('timer.setup.answerFirst') });
      return navigation.navigate('Log', { run: unsaved.id });
    }
    // Only its owner may see the question, and their absence must not lock the timer.
    const question = t('timer.setup.otherAccount', { returnObjects: true });
    if (!(await confirm({ ...question, action: t('timer.setup.begin') }))) return;
    await answerLateFinish('target');
    await begin(setup, options);
  };

  return async (setup, options) => {
    if (isBusy.current) return;
    isBusy.current = true;
    await attempt(() => begin(setup, options));
    isBusy.current = false;
  };
}
