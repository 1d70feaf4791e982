import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { termsOf, type NewChallenge, type Template } from '@/core/challenges/challenge';
import { challengeFormSchema } from '@/core/challenges/challenge-schema';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useToday } from '@/hooks/use-today';
import { callApi } from '@/lib/api/call-api';
import { attemptOnline } from '@/lib/api/show-api-failure';

type Values = z.input<typeof challengeFormSchema>;

export type ChallengeForm = UseFormReturn<Values, unknown, z.output<typeof challengeFormSchema>>;
export type Choice = Template | 'custom';

type State = {
  form: ChallengeForm;
  choice: Choice;
  choose: (choice: Choice) => void;
  submit: () => Promise<void>;
};

const FIRST_CHOICE = 'week';

export function useChallengeForm(): State {
  const navigation = useAppNavigation();
  const today = useToday();
  // One id for every try, so that a lost reply cannot make two challenges.
  const [id] = useState(randomUUID);
  const [choice, setChoice] = useState<Choice>(FIRST_CHOICE);

  const valuesOf = (template: Template, inviteeIds: string[]): Values => {
    const terms = termsOf(template, today);
    return { ...terms, goal: String(terms.goal), inviteeIds };
  };
  const form: ChallengeForm = useForm({
    resolver: zodResolver(challengeFormSchema),
    defaultValues: valuesOf(FIRST_CHOICE, []),
  });
  const release = useLeaveGuard(form.formState.isDirty && choice === 'custom');

  return {
    form,
    choice,
    choose(next) {
      setChoice(next);
      if (next !== 'custom') form.reset(valuesOf(next, form.getValues('inviteeIds')));
    },
    submit: form.handleSubmit(async (values) => {
      if (values.endsOn < today) {
        return form.setError('endsOn', { message: 'challenges.errors.past' });
      }
      const body: NewChallenge = { ...values, id, timeZone: getCalendars()[0].timeZone ?? 'UTC' };
      if (!(await attemptOnline(() => callApi('POST', '/challenges', { body })))) return;
      release();
      navigation.popTo('Tabs', {
        screen: 'FriendsTab',
        params: { screen: 'Challenge', params: { id }, initial: false },
      });
    }),
  };
}
