import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { deviceMoment, wallTimeOf } from '@/core/calendar';
import { useAccent } from '@/hooks/use-accent';
import { useFormat } from '@/hooks/use-format';

import { Button } from './button';
import type { DateTimeInputProps } from './date-time-input-props';
import { Row } from './row';

export function DateTimeInput({
  label,
  value,
  onChange,
  mode = 'datetime',
  testID,
}: DateTimeInputProps): ReactElement {
  const accent = useAccent();
  const format = useFormat();
  const date = new Date(value);
  const moment = deviceMoment(date.getTime());
  const onValueChange = (_: unknown, picked: Date): void =>
    onChange(wallTimeOf(deviceMoment(picked.getTime())));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        testID={testID}
        value={date}
        mode={mode}
        display="compact"
        locale={format.localeTag}
        accentColor={accent.solid}
        onValueChange={onValueChange}
        style={styles.picker}
      />
    );
  }

  // Android has one dialog for the date and another for the time.
  const opener = (part: 'date' | 'time', text: string): ReactElement => (
    <Button
      variant="secondary"
      icon={part === 'date' ? 'calendar-blank' : 'clock-outline'}
      label={text}
      onPress={() => DateTimePickerAndroid.open({ value: date, mode: part, onValueChange })}
      style={styles.opener}
    />
  );
  return (
    <Row wrap testID={testID} aria-label={label}>
      {mode !== 'time' && opener('date', format.date(value.slice(0, 10)))}
      {mode !== 'date' && opener('time', format.time(moment))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
  opener: { flexGrow: 1 },
});
