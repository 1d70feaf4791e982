import type { CSSProperties, ReactElement } from 'react';

import { color, FONT_FAMILY, radius, size, space, typography } from '@/constants/theme';

import type { DateTimeInputProps } from './date-time-input-props';

export function DateTimeInput({
  label,
  value,
  onChange,
  mode = 'datetime',
  invalid,
  testID,
}: DateTimeInputProps): ReactElement {
  const [date, time] = value.split('T');
  const shown = { datetime: value, date, time }[mode];
  const merge = (part: string): string =>
    ({ datetime: part, date: `${part}T${time}`, time: `${date}T${part}` })[mode];
  return (
    <input
      type={mode === 'datetime' ? 'datetime-local' : mode}
      aria-label={label}
      aria-invalid={invalid}
      data-testid={testID}
      value={shown}
      onChange={(event) => onChange(merge(event.target.value))}
      style={{ ...style, borderColor: invalid ? color.danger : color.fieldBorder }}
    />
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.button,
  padding: `0 ${space.card}px`,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radius.button,
  fontFamily: FONT_FAMILY,
  fontSize: typography.body.fontSize,
  color: color.text,
  background: color.page,
};
