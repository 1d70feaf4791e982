import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { get, useForm, type FieldError, type FieldPath, type UseFormReturn } from 'react-hook-form';

import { PHASES, type Activity, type Session } from '@/core/sessions/session';
import {
  fieldsOf,
  sessionFormSchema,
  type SessionFields,
} from '@/core/sessions/session-form-schema';
import { useFormat } from '@/hooks/use-format';
import { sessionErrorText } from '@/lib/sessions/session-errors';

export type SessionFormApi = Pick<
  UseFormReturn<SessionFields, unknown, Session>,
  'control' | 'handleSubmit' | 'setValue' | 'getValues'
> & {
  original: Session;
  isDirty: boolean;
  isSubmitting: boolean;
  hasErrors: boolean;
  errorAt: (name: FieldPath<SessionFields>) => string | undefined;
  chooseActivity: (activity: Activity) => void;
};

export function useSessionForm(initial: Session): SessionFormApi {
  const format = useFormat();
  const [original] = useState(initial);
  const { control, handleSubmit, setValue, getValues, formState } = useForm<
    SessionFields,
    unknown,
    Session
  >({
    defaultValues: fieldsOf(original, format.degrees),
    resolver: (...args) =>
      zodResolver(sessionFormSchema(original, format.unit, Date.now()))(...args),
  });
  const { errors, isDirty, isSubmitting } = formState;

  return {
    ...{ control, handleSubmit, setValue, getValues, original, isDirty, isSubmitting },
    hasErrors: Object.keys(errors).length > 0,
    errorAt(name) {
      const key = (get(errors, name) as FieldError | undefined)?.message;
      return key && sessionErrorText(key, format);
    },
    chooseActivity(activity) {
      if (activity === 'contrast' && getValues('rounds').length === 0) {
        setValue(
          'rounds',
          PHASES.map((phase) => ({ phase, durationSec: '' })),
        );
      }
      setValue('activity', activity, { shouldDirty: true });
    },
  };
}
