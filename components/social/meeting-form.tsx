import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { RefusedError } from '@/lib/api/api-errors';
import { attemptOnline } from '@/lib/api/show-api-failure';
import { syncNow } from '@/lib/sync/sync-now';

type Props<Fields extends FieldValues, Values> = {
  form: UseFormReturn<Fields, unknown, Values>;
  /** The button's label. */
  action: string;
  send: (values: Values) => Promise<unknown>;
  onSaved: () => void;
  testID: string;
  children: ReactNode;
};

/** A place that was just added or made public may still be on its way to the server. */
async function withPlaceSynced(send: () => Promise<unknown>): Promise<void> {
  try {
    await send();
  } catch (error) {
    if (!(error instanceof RefusedError) || error.code !== 'place_not_public') throw error;
    await syncNow();
    await send();
  }
}

/** The frame of the group, dip and event editors. What was typed stays if the save fails. */
export function MeetingForm<Fields extends FieldValues, Values>({
  form,
  action,
  send,
  onSaved,
  testID,
  children,
}: Props<Fields, Values>): ReactElement {
  const { isDirty, isSubmitting } = form.formState;
  const release = useLeaveGuard(isDirty);
  const submit = form.handleSubmit(async (values) => {
    if (!(await attemptOnline(() => withPlaceSynced(() => send(values))))) return;
    release();
    onSaved();
  });
  const footer = <Button label={action} onPress={submit} disabled={isSubmitting} testID={testID} />;
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>{children}</Screen>
    </FormProvider>
  );
}
