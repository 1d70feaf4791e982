import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { SessionFormApi } from '@/hooks/sessions/use-session-form';

type Props = { control: SessionFormApi['control']; onSave: () => void };

/** It alone follows the submit, so that the fields are not redrawn before the save. */
export function SaveFooter({ control, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="note" color={color.danger} centered>
          {t('sessions.checkFields')}
        </Text>
      )}
      <Button
        label={t('common.save')}
        onPress={onSave}
        disabled={isSubmitting}
        testID="session-save"
      />
    </>
  );
}
