import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SnowflakeList } from '@/components/friends/snowflake-list';
import { socialScreen } from '@/components/social/social-screen';
import { ChipGroup } from '@/components/ui/chip-group';
import { Screen } from '@/components/ui/screen';
import { SNOWFLAKE_BOXES, type SnowflakeBox } from '@/core/friends/friends';

export const SnowflakesScreen = socialScreen(function Snowflakes(): ReactElement {
  const { t } = useTranslation();
  const [box, setBox] = useState<SnowflakeBox>('received');
  const options = SNOWFLAKE_BOXES.map((value) => ({
    value,
    label: t(`friends.snowflakes.boxes.${value}`),
    testID: `snowflakes-${value}`,
  }));
  return (
    <Screen>
      <ChipGroup
        label={t('friends.snowflakes.title')}
        options={options}
        value={box}
        onChange={setBox}
      />
      <SnowflakeList box={box} />
    </Screen>
  );
});
