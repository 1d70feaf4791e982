import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/social/person-row';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { Standing } from '@/core/challenges/challenge';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { standing: Standing; goal: number };

export function StandingRow({ standing: { person, total, rank }, goal }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reached = total >= goal;
  return (
    <PersonRow
      person={person}
      detail={reached ? t('challenges.reached') : t('challenges.rank', { rank })}
      trailing={
        <Text variant="number" color={reached ? color.success : color.text}>
          {t('challenges.progress', { total, goal })}
        </Text>
      }
      onPress={() => navigation.navigate('Person', { handle: person.handle })}
      testID={`standing-${person.handle}`}
    />
  );
}
