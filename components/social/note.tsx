import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';

type Props = { children: string };

/** A quiet line, such as the one that stands in for a short list with no items. */
export function Note({ children }: Props): ReactElement {
  return (
    <Text variant="note" color={color.textSoft}>
      {children}
    </Text>
  );
}
