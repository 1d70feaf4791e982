import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/social/note';
import { RemoveButton } from '@/components/social/remove-button';
import { ServerFrame } from '@/components/social/server-frame';
import { IconBadge } from '@/components/ui/icon-badge';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { deviceMoment } from '@/core/calendar';
import type { RecurringDip } from '@/core/groups/dip';
import { isOrganiser, type Group } from '@/core/groups/group';
import { useWhen } from '@/hooks/sessions/use-when';
import { useServerRead } from '@/hooks/social/use-server-read';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useToday } from '@/hooks/use-today';
import { instantOf } from '@/lib/events/start-time';

type Props = { group: Group };

export function RecurringDips({ group }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const when = useWhen();
  const midnight = instantOf(`${useToday()}T00:00`);
  const path = `/groups/${group.id}/dips`;
  const read = useServerRead<RecurringDip[]>(path);
  const organises = isOrganiser(group.role);

  function row({ id, repeat, place, next }: RecurringDip): ReactElement {
    // A cached reply can be days old.
    const start = next.find((each) => each >= midnight);
    const lines = [start && t('groups.dips.next', { when: when(deviceMoment(start)) }), place.name];
    const remove = organises && (
      <RemoveButton
        path={`${path}/${id}`}
        label={t('groups.dips.remove', { place: place.name })}
        title={t('groups.dips.removeTitle')}
        message={t('groups.dips.removeMessage')}
      />
    );
    return (
      <ListRow
        key={id}
        title={t(`groups.dips.repeats.${repeat}`)}
        subtitle={lines.filter(Boolean).join('\n')}
        leading={<IconBadge icon="repeat" />}
        trailing={remove}
        testID="dip-row"
      />
    );
  }

  const add = organises && (
    <IconButton
      icon="plus"
      label={t('groups.dips.new')}
      onPress={() => navigation.navigate('NewDip', { id: group.id })}
      testID="new-dip"
    />
  );
  return (
    <Section title={t('groups.dips.title')} trailing={add}>
      <ServerFrame read={read} empty={<Note>{t('groups.dips.empty')}</Note>} quiet>
        {(dips) => dips.map(row)}
      </ServerFrame>
    </Section>
  );
}
