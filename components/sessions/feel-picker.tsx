import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, radius, size, space } from '@/constants/theme';
import { useAccent } from '@/hooks/use-accent';

type Props = { value: number | null; onChange: (feel: number | null) => void };

const FEELS = [
  { feel: 1, icon: 'emoticon-frown-outline' },
  { feel: 2, icon: 'emoticon-confused-outline' },
  { feel: 3, icon: 'emoticon-neutral-outline' },
  { feel: 4, icon: 'emoticon-happy-outline' },
  { feel: 5, icon: 'emoticon-excited-outline' },
] as const;

/** Tapping the chosen one again clears it. */
export function FeelPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Row role="radiogroup" aria-label={t('sessions.feel')} style={styles.row}>
      {FEELS.map(({ feel, icon }) => {
        const chosen = feel === value;
        const ink = chosen ? color.onSolid : color.textSoft;
        return (
          <Touchable
            key={feel}
            role="radio"
            aria-checked={chosen}
            testID={`feel-${feel}`}
            onPress={() => onChange(chosen ? null : feel)}
            style={[styles.option, chosen && { backgroundColor: accent.solid }]}
          >
            <Icon name={icon} size={size.iconLarge} color={ink} />
            <Text variant="caption" color={ink} centered>
              {t(`sessions.feels.${feel}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', gap: space.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.gap,
    borderRadius: radius.button,
    backgroundColor: color.inset,
  },
});
