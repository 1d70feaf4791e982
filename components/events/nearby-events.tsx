import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocateButton } from '@/components/places/locate-button';
import { Section } from '@/components/ui/section';
import { usePosition } from '@/hooks/places/use-position';
import { nearbyPath } from '@/lib/events/nearby-path';

import { EventList } from './event-list';

export function NearbyEvents(): ReactElement {
  const { t } = useTranslation();
  const phone = usePosition();
  return (
    <Section title={t('events.nearby.title')} hint={t('events.nearby.hint')}>
      {phone.position ? (
        <EventList
          path={nearbyPath(phone.position)}
          empty={t('events.nearby.empty')}
          cached={false}
          quiet
        />
      ) : (
        <LocateButton phone={phone} label={t('places.location.use')} />
      )}
    </Section>
  );
}
