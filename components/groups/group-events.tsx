import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventList } from '@/components/events/event-list';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { isOrganiser, type Group } from '@/core/groups/group';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { group: Group };

export function GroupEvents({ group: { id, role } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const add = isOrganiser(role) && (
    <IconButton
      icon="plus"
      label={t('events.new')}
      onPress={() => navigation.navigate('NewEvent', { groupId: id })}
      testID="new-event"
    />
  );
  return (
    <Section title={t('events.title')} trailing={add}>
      <EventList path={`/groups/${id}/events`} empty={t('events.groupEmpty')} quiet />
    </Section>
  );
}
