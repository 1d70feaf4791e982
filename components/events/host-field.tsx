import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ShowMore } from '@/components/social/show-more';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import type { NewEvent } from '@/core/events/event-schema';
import type { Group } from '@/core/groups/group';
import { useServerList } from '@/hooks/social/use-server-read';

/** Left out for someone who organises no group. */
export function HostField(): ReactElement | null {
  const { t } = useTranslation();
  const { value, onChange } = useController<NewEvent, 'groupId'>({ name: 'groupId' }).field;
  const read = useServerList<Group>('/groups?mine=organised');
  if (!read.value?.length) return null;

  const groups = read.value.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Section title={t('events.host')}>
      <ChipGroup
        label={t('events.host')}
        options={[{ value: '', label: t('events.form.noHost') }, ...groups]}
        value={value ?? ''}
        onChange={(id) => onChange(id || null)}
      />
      <ShowMore read={read} />
    </Section>
  );
}
