import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteeField } from '@/components/challenges/invitee-field';
import { TemplateField } from '@/components/challenges/template-field';
import { TermsFields } from '@/components/challenges/terms-fields';
import { socialScreen } from '@/components/social/social-screen';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useChallengeForm } from '@/hooks/challenges/use-challenge-form';

export const NewChallengeScreen = socialScreen(function NewChallenge(): ReactElement {
  const { t } = useTranslation();
  const { form, choice, choose, submit } = useChallengeForm();
  const footer = (
    <Button
      label={t('challenges.form.create')}
      onPress={submit}
      disabled={form.formState.isSubmitting}
      testID="challenge-create"
    />
  );
  return (
    <Screen footer={footer}>
      <TemplateField choice={choice} onChoose={choose} />
      {choice === 'custom' && <TermsFields form={form} />}
      <InviteeField form={form} />
    </Screen>
  );
});
