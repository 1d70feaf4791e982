import type { WallTime } from '@/core/calendar';

export type DateTimeInputProps = {
  label: string;
  /** Always a whole date and time. The `date` and `time` modes change only their part of it. */
  value: WallTime;
  onChange: (value: WallTime) => void;
  mode?: 'datetime' | 'date' | 'time';
  invalid?: boolean;
  testID?: string;
};
