import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { Coordinates } from '@/core/places/place';
import { useEventAlerts } from '@/hooks/events/use-event-alerts';
import { useOpenPage } from '@/hooks/social/use-open-page';
import { onForeground } from '@/lib/app-state';
import { nearbyPath } from '@/lib/events/nearby-path';
import { readPosition } from '@/lib/places/location';
import { useProfile } from '@/lib/profiles/active-profile';
import { accountKeyOf } from '@/lib/social/account-storage';

import { EventRow } from './event-row';

type Props = { account: string; path: string };

const MAX_SHOWN = 3;

function AlertList({ account, path }: Props): ReactElement | null {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const { alerts, markSeen } = useEventAlerts(account, path);
  if (alerts.length === 0) return null;

  const open = (id: string): void => {
    markSeen(id);
    openPage('Event', id);
  };
  return (
    <Section title={t('events.nearby.title')}>
      {alerts.slice(0, MAX_SHOWN).map((event) => (
        <Row key={event.id} testID="event-alert">
          <View style={styles.event}>
            <EventRow event={event} onPress={() => open(event.id)} />
          </View>
          <IconButton
            icon="close"
            label={t('events.nearby.dismiss', { title: event.title })}
            onPress={() => markSeen(event.id)}
          />
        </Row>
      ))}
    </Section>
  );
}

/** New events near a subscriber, checked as the app opens. It never asks for their location. */
export function EventAlerts(): ReactElement | null {
  const account = useProfile(accountKeyOf);
  const [position, setPosition] = useState<Coordinates | null>(null);
  useFocusEffect(
    useCallback(() => {
      const locate = (): void => void readPosition().then(setPosition);
      locate();
      return onForeground(locate);
    }, []),
  );
  return position && <AlertList key={account} account={account} path={nearbyPath(position)} />;
}

const styles = StyleSheet.create({ event: { flex: 1 } });
