import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { PHASES, type Activity, type Session } from '@/core/sessions/session';
import {
  fieldsOf,
  sessionFormSchema,
  type SessionFields,
} from '@/core/sessions/session-form-schema';
import { useFormat } from '@/hooks/use-format';

export type SessionFormApi = Pick<
  UseFormReturn<SessionFields, unknown, Session>,
  'control' | 'handleSubmit' | 'setValue' | 'getValues'
> & {
  original: Session;
  chooseActivity: (activity: Activity) => void;
};

/** Past the screen's first frames. */
const WARM_UP_DELAY_MS = 200;

/** `form` keeps its identity, so that each field is redrawn only for what it watches. */
export function useSessionForm(initial: Session): { form: SessionFormApi; isDirty: boolean } {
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

  // zod's first use takes longer than the save itself, so it is spent while the user reads the form.
  useEffect(() => {
    const check = (): unknown => sessionFormSchema(original, format.unit, 0).safeParse(getValues());
    const timeout = setTimeout(check, WARM_UP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [original, format.unit, getValues]);

  const form = useMemo(
    (): SessionFormApi => ({
      ...{ control, handleSubmit, setValue, getValues, original },
      chooseActivity(activity) {
        if (activity === 'contrast' && getValues('rounds').length === 0) {
          setValue(
            'rounds',
            PHASES.map((phase) => ({ phase, durationSec: '' })),
          );
        }
        setValue('activity', activity, { shouldDirty: true });
      },
    }),
    [control, handleSubmit, setValue, getValues, original],
  );
  return { form, isDirty: formState.isDirty };
}
