import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionPlaceField } from '@/components/places/session-place-field';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { Session } from '@/core/sessions/session';
import { useSessionForm, type SessionFormApi } from '@/hooks/sessions/use-session-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { attempt } from '@/lib/notices/notices';
import { useJustSaved } from '@/lib/sessions/session-writes';

import { DiaryFields } from './diary-fields';
import { SaveFooter } from './save-footer';
import { TemperatureFields } from './temperature-fields';
import { TimingFields } from './timing-fields';

type Props = {
  /** Fills the form, once. A duration of zero leaves that field empty. */
  initial: Session;
  /** If it fails, the failure is shown and the form stays as it is. */
  onSave: (session: Session) => Promise<unknown>;
  /** Resolves to `false` if the user thought better of it. */
  onDelete?: () => Promise<boolean | void>;
  /** Leaves the screen after a save or a deletion. */
  onDone: () => void;
  /** Stands above the fields. */
  children?: ReactNode;
};

const Fields = memo(function Fields({ form }: { form: SessionFormApi }): ReactElement {
  return (
    <>
      <TimingFields form={form} />
      <SessionPlaceField form={form} />
      <TemperatureFields form={form} />
      <DiaryFields form={form} />
    </>
  );
});

export function SessionForm({ initial, onSave, onDelete, onDone, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, isDirty } = useSessionForm(initial);
  const releaseGuard = useLeaveGuard(isDirty);
  const leave = (): void => {
    releaseGuard();
    onDone();
  };

  const save = form.handleSubmit((session) =>
    attempt(async () => {
      await onSave(session);
      leave();
      useJustSaved.setState({ session });
    }),
  );
  const remove = (): Promise<boolean> =>
    attempt(async () => (await onDelete?.()) === false || leave());

  return (
    <Screen footer={<SaveFooter control={form.control} onSave={save} />}>
      {children}
      <Fields form={form} />
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('sessions.delete')}
          onPress={remove}
          testID="session-delete"
        />
      )}
    </Screen>
  );
}
