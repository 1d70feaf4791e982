import type { ReactElement, ReactNode } from 'react';

import { cardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { color } from '@/constants/theme';
import type { PlanTerms } from '@/core/plans/plan';

import { PlanHeading } from './plan-heading';

type Props = {
  terms: PlanTerms;
  detail: string;
  onPress: () => void;
  testID?: string;
  children?: ReactNode;
};

export function PlanLink({ terms, detail, onPress, testID, children }: Props): ReactElement {
  return (
    <Touchable testID={testID} onPress={onPress} style={cardStyles.card}>
      <PlanHeading terms={terms} detail={detail}>
        <Icon name="chevron-right" color={color.textFaint} />
      </PlanHeading>
      {children}
    </Touchable>
  );
}
