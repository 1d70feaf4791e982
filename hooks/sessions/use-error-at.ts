import { get, useFormState, type FieldError, type FieldPath } from 'react-hook-form';

import type { SessionFields } from '@/core/sessions/session-form-schema';
import { useFormat } from '@/hooks/use-format';
import { sessionErrorText } from '@/lib/sessions/session-errors';

import type { SessionFormApi } from './use-session-form';

/** Words the error of one of the session form's fields. */
export function useErrorAt({
  control,
}: SessionFormApi): (name: FieldPath<SessionFields>) => string | undefined {
  const format = useFormat();
  const { errors } = useFormState({ control });
  return (name) => {
    const key = (get(errors, name) as FieldError | undefined)?.message;
    return key && sessionErrorText(key, format);
  };
}
