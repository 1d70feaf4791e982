import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import {
  answerSoundCheck,
  closeSoundCheck,
  SOUND_CHECK_DELAY_SEC,
  soundCheckAdvice,
  startSoundCheck,
} from '@/lib/cues/sound-check';
import { useSoundCheck } from '@/lib/cues/sound-check-store';
import { attempt } from '@/lib/notices/notices';

import { SessionSoundSwitch } from './session-sound-switch';

type Props = {
  /** Off where the switch already stands beside the check. */
  offersSwitch?: boolean;
};

const start = (): Promise<boolean> => attempt(startSoundCheck);

const ANSWERS = {
  cancel: { label: 'common.cancel', onPress: closeSoundCheck },
  done: { label: 'timer.check.done', onPress: closeSoundCheck },
  again: { label: 'common.tryAgain', onPress: start },
  yes: { label: 'timer.check.yes', onPress: () => answerSoundCheck(true) },
  no: { label: 'timer.check.no', onPress: () => answerSoundCheck(false) },
} as const;

const ANSWERS_AT = {
  waiting: ['cancel'],
  asking: ['no', 'yes'],
  notLocked: ['cancel', 'again'],
  heard: ['done'],
  missed: ['done', 'again'],
} as const;

/** Plays a real cue with the phone locked, and says what to change if it was not heard. */
export function SoundCheck({ offersSwitch = true }: Props): ReactElement {
  const { t } = useTranslation();
  const step = useSoundCheck((check) => check.step);
  useFocusEffect(useCallback(() => closeSoundCheck, []));

  if (step === 'idle') {
    return (
      <ListRow
        leading={<IconBadge icon="volume-high" />}
        title={t('timer.check.title')}
        subtitle={t('timer.check.intro')}
        onPress={start}
        testID="sound-check"
      />
    );
  }

  const lines = (): string[] => {
    if (step === 'missed') return soundCheckAdvice();
    return step === 'asking' ? [] : [t(`timer.check.${step}`, { seconds: SOUND_CHECK_DELAY_SEC })];
  };

  return (
    <Card tinted testID={`sound-check-${step}`}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="strong">{t(`timer.check.${step}Title`)}</Text>
        {lines().map((line) => (
          <Text key={line} variant="note" color={color.textSoft}>
            {line}
          </Text>
        ))}
      </View>
      {step === 'missed' && offersSwitch && <SessionSoundSwitch />}
      <Row>
        {ANSWERS_AT[step].map((answer, index) => (
          <Button
            key={answer}
            variant={index === 0 ? 'secondary' : 'primary'}
            label={t(ANSWERS[answer].label)}
            onPress={ANSWERS[answer].onPress}
            testID={`sound-check-${answer}`}
            style={styles.answer}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.gap },
  answer: { flex: 1 },
});
