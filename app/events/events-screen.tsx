import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriberOnly } from '@/components/billing/subscriber-only';
import { EventList } from '@/components/events/event-list';
import { NearbyEvents } from '@/components/events/nearby-events';
import { socialScreen } from '@/components/social/social-screen';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export const EventsScreen = socialScreen(function Events(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <Button
      icon="plus"
      label={t('events.new')}
      onPress={() => navigation.navigate('NewEvent')}
      testID="new-event"
    />
  );
  return (
    <Screen footer={footer}>
      <Section title={t('events.coming')}>
        <EventList path="/events" empty={t('events.empty')} />
      </Section>
      <SubscriberOnly title={t('billing.benefits.events')}>
        <NearbyEvents />
      </SubscriberOnly>
    </Screen>
  );
});
