import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { Coordinates } from '@/core/places/place';
import type { Position } from '@/hooks/places/use-position';

type Props = { phone: Position; label: string; onFound?: (position: Coordinates) => void };

/** The only control that asks for the phone's location. */
export function LocateButton({ phone, label, onFound }: Props): ReactElement {
  const { t } = useTranslation();
  const { problem, isLocating, locate } = phone;
  return (
    <>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={isLocating ? t('places.location.locating') : label}
        disabled={isLocating}
        onPress={() => locate().then((found) => found && onFound?.(found))}
        testID="locate"
      />
      {problem && <Banner message={t(`places.location.${problem}`)} testID="location-problem" />}
    </>
  );
}
