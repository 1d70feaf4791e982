import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/place-row';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import type { ChosenPlace } from '@/core/places/meeting-schema';
import type { Place } from '@/core/places/place';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { confirm } from '@/lib/dialogs/confirm';
import { attempt } from '@/lib/notices/notices';
import { usePlaceRequest } from '@/lib/places/place-request';
import { savePlace } from '@/lib/places/place-writes';

type Props = { optional?: boolean };

/** The `place` of a `MeetingForm`, which must be public. */
export function MeetingPlaceField({ optional }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<{ place: ChosenPlace }, 'place'>({ name: 'place' });

  const mayMakePublic = ({ name }: Place): Promise<boolean> =>
    confirm({
      title: t('events.place.makePublicTitle', { name }),
      message: t('events.place.makePublicMessage'),
      action: t('events.place.makePublic'),
    });

  /** The picker lists no private place, but one can be added from it. */
  async function onPick(place: Place): Promise<void> {
    if (!place.isPublic && !(await mayMakePublic(place))) return;
    // Before the write, so that a quick save cannot leave the place out.
    onChange({ id: place.id, name: place.name });
    if (!place.isPublic) await attempt(() => savePlace({ ...place, isPublic: true }));
  }

  return (
    <Section
      title={t('places.field.label')}
      hint={t('events.place.hint')}
      error={error && t(error.message as ParseKeys)}
    >
      <PlaceRow
        title={value?.name ?? t('places.field.choose')}
        subtitle={optional && !value ? t('common.optional') : undefined}
        onPress={() => {
          usePlaceRequest.setState({ request: { onPick, publicOnly: true } });
          navigation.navigate('Places');
        }}
        testID="field-place"
      >
        {optional && value && (
          <IconButton icon="close" label={t('places.field.clear')} onPress={() => onChange(null)} />
        )}
      </PlaceRow>
    </Section>
  );
}
