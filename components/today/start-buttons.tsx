import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityBadge } from '@/components/sessions/activity-badge';
import { cardStyles } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { ACTIVITIES } from '@/core/sessions/session';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenTimer } from '@/hooks/use-open-timer';

export const StartButtons = memo(function StartButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTimer = useOpenTimer();
  return (
    <Section title={t('today.start')}>
      <Row wrap style={styles.grid}>
        {ACTIVITIES.map((activity) => (
          <Touchable
            key={activity}
            testID={`start-${activity}`}
            onPress={() => openTimer({ activity })}
            style={[cardStyles.card, styles.tile]}
          >
            <ActivityBadge activity={activity} />
            <Text variant="label" centered>
              {t(`sessions.activities.${activity}`)}
            </Text>
          </Touchable>
        ))}
        <Touchable
          testID="log-session"
          onPress={() => navigation.navigate('Log')}
          style={[cardStyles.card, styles.tile, styles.afterwards]}
        >
          <IconBadge icon="pencil-plus-outline" />
          <Text variant="label" centered>
            {t('today.logAfterwards')}
          </Text>
        </Touchable>
      </Row>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
  afterwards: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
