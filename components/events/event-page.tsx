import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupLogo } from '@/components/groups/group-logo';
import { PlaceMap } from '@/components/places/place-map';
import { SafetyReminder } from '@/components/safety/safety-reminder';
import { ShareLinkButton } from '@/components/social/share-link-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import { deviceMoment } from '@/core/calendar';
import type { EventDetails } from '@/core/events/event';
import { useWhen } from '@/hooks/sessions/use-when';
import { useServerWrite } from '@/hooks/social/use-server-write';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import { callApi } from '@/lib/api/call-api';
import { closedText, countsText, eventWaterText } from '@/lib/events/event-words';

import { AnswerField } from './answer-field';
import { Attendees } from './attendees';

type Props = { event: EventDetails };

function OrganiserActions({ event: { id, title } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { write, busy } = useServerWrite();
  const question = {
    title: t('events.cancelTitle', { title }),
    message: t('events.cancelMessage'),
    action: t('events.cancelAction'),
  };
  return (
    <>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('events.edit')}
        onPress={() => navigation.navigate('EditEvent', { id })}
        testID="event-edit"
      />
      <Button
        variant="danger"
        label={t('events.cancel')}
        onPress={() => write(() => callApi('POST', `/events/${id}/cancel`), question)}
        disabled={busy}
        testID="event-cancel"
      />
    </>
  );
}

export function EventPage({ event }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const when = useWhen();
  const { id, title, startsAt, place, host } = event;
  return (
    <>
      <Card tinted>
        <Text variant="figure" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="strong">{`${when(deviceMoment(startsAt))} · ${place.name}`}</Text>
        <Text color={color.textSoft} testID="event-water">
          {eventWaterText(event, format)}
        </Text>
      </Card>
      <AnswerField event={event} />
      {host && (
        <ListRow
          title={host.name}
          subtitle={t('events.host')}
          leading={<GroupLogo url={host.logoUrl} />}
          onPress={() => navigation.navigate('Group', { id: host.id })}
          testID="event-host"
        />
      )}
      <Section
        title={t('events.attendees')}
        hint={t(host ? 'events.namesForMembers' : 'events.namesForGuests')}
      >
        <Text testID="event-counts">{countsText(event)}</Text>
        {event.canSeeAttendees && <Attendees eventId={id} />}
      </Section>
      <PlaceMap places={[{ ...place, isPublic: true }]} centre={place} />
      <SafetyReminder />
      <View style={styles.actions}>
        <ShareLinkButton path={`/events/${id}`} />
        {event.canEdit && !closedText(event) && <OrganiserActions event={event} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.gap } });
