import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';

type Props = { value: string; label: string; testID?: string };

export function PlanFigure({ value, label, testID }: Props): ReactElement {
  return (
    <View>
      <Text variant="figure" testID={testID}>
        {value}
      </Text>
      <Text variant="caption" color={color.textSoft}>
        {label}
      </Text>
    </View>
  );
}
