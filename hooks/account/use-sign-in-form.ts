import type { ParseKeys } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { HANDLE_LENGTH, PASSWORD_LENGTH, type RecoverRequest } from '@/core/api/account';
import { recoverSchema, signInSchema, signUpSchema } from '@/core/api/account-schema';
import { builtInServer, chosenServer, parseServerAddress } from '@/lib/account/server-address';
import { recoverAccount, signIn, signUp } from '@/lib/account/sign-in';
import { causeOf } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';

export type SignInFields = RecoverRequest & { server: string };
type Way = 'signIn' | 'signUp' | 'recover';
type Api = { form: UseFormReturn<SignInFields>; submit: (way: Way) => Promise<void> };

const WAYS = {
  signIn: { schema: signInSchema, send: signIn },
  signUp: { schema: signUpSchema, send: signUp },
  recover: { schema: recoverSchema, send: recoverAccount },
};

/** One set of fields serves three requests, so each is checked by the schema of its button. */
export function useSignInForm(onSignedIn: (recoveryCode?: string) => Promise<void>): Api {
  const { t } = useTranslation();
  const form = useForm<SignInFields>({
    defaultValues: {
      handle: useProfile((profile) => profile.user?.handle ?? ''),
      password: '',
      recoveryCode: '',
      server: chosenServer.get() ?? builtInServer(),
    },
  });

  const showIssue = ({ path: [field], message: key }: z.core.$ZodIssue): void => {
    const replace = field === 'handle' ? HANDLE_LENGTH : PASSWORD_LENGTH;
    form.setError(field as keyof SignInFields, {
      message: t(key as ParseKeys, { replace, defaultValue: key }),
    });
  };

  const submit = (way: Way): Promise<void> => {
    form.clearErrors();
    return form.handleSubmit(async ({ server, ...fields }) => {
      const { data, error } = WAYS[way].schema.safeParse(fields);
      const serverUrl = parseServerAddress(server);
      error?.issues.forEach(showIssue);
      // On a small phone the fields can be out of sight when the button is pressed.
      if (error) form.setFocus(error.issues[0]?.path[0] as keyof SignInFields);
      if (!serverUrl) form.setError('server', { message: t('account.errors.server') });
      if (!data || !serverUrl) return;
      try {
        await onSignedIn((await WAYS[way].send(serverUrl, data as RecoverRequest)) ?? undefined);
      } catch (failure) {
        form.setError('root', { message: causeOf(failure) });
      }
    })();
  };
  return { form, submit };
}
