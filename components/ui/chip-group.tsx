import type { ReactElement } from 'react';

import { Chip } from './chip';
import type { IconName } from './icon';
import { Row } from './row';

export type ChipOption<Value> = { value: Value; label: string; icon?: IconName; testID?: string };

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** One choice among a few. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value: chosen,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(({ value, ...chip }) => (
        <Chip key={value} selected={value === chosen} onPress={() => onChange(value)} {...chip} />
      ))}
    </Row>
  );
}
