import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { color } from '@/constants/theme';
import { useServerWrite } from '@/hooks/social/use-server-write';
import { callApi } from '@/lib/api/call-api';

/** `title` and `message` are the question that comes first. */
type Props = { path: string; label: string; title: string; message: string };

export function RemoveButton({ path, label, title, message }: Props): ReactElement {
  const { t } = useTranslation();
  const { write, busy } = useServerWrite();
  const question = { title, message, action: t('groups.remove') };
  return (
    <IconButton
      icon="trash-can-outline"
      color={color.textFaint}
      label={label}
      onPress={() => write(() => callApi('DELETE', path), question)}
      disabled={busy}
    />
  );
}
