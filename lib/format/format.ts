import { MINUTE_MS, type LocalDate, type Moment } from '@/core/calendar';
import { toDegrees, type CentiCelsius, type Unit } from '@/core/temperature';
import { localeTagFor } from '@/lib/i18n/device-locale';

export type Format = {
  localeTag: string;
  unit: Unit;
  unitSymbol: string;
  number: (value: number) => string;
  /** With one decimal and no grouping, as a field holds it. */
  tenths: (value: number) => string;
  /** As a field holds it: `4.0`, or nothing for no value. */
  degrees: (temperature: CentiCelsius | null) => string;
  /** `4.0 °C` */
  temperature: (temperature: CentiCelsius) => string;
  /** `Wed 6 Jan` */
  day: (date: LocalDate) => string;
  /** `6 Jan 2027` */
  date: (date: LocalDate) => string;
  /** Any other parts of a date, such as `{ weekday: 'narrow' }`. */
  datePart: (date: LocalDate, parts: Intl.DateTimeFormatOptions) => string;
  /** The time on the clock where it happened. */
  time: (moment: Moment) => string;
};

/** `Intl` formatters are slow to make, so each is made once, when it is first needed. */
function memoize<Args extends unknown[], Made>(
  make: (...args: Args) => Made,
): (...args: Args) => Made {
  const made = new Map<string, Made>();
  return (...args) => {
    const key = JSON.stringify(args);
    const value = made.get(key) ?? make(...args);
    made.set(key, value);
    return value;
  };
}

export const formatFor = memoize((language: string, unit: Unit): Format => {
  const localeTag = localeTagFor(language);
  const numbers = memoize(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(localeTag, options),
  );
  // Callers shift the instant to its own zone, which may not be this phone's.
  const dates = memoize(
    (parts: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(localeTag, { ...parts, timeZone: 'UTC' }),
  );

  const unitSymbol = `°${unit}`;
  const tenths: Format['tenths'] = (value) =>
    numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1, useGrouping: false })
      .format(value)
      .replace('-', '−');
  const degrees: Format['degrees'] = (value) =>
    value === null ? '' : tenths(toDegrees(value, unit));
  const datePart: Format['datePart'] = (date, parts) => dates(parts).format(new Date(date));

  return {
    localeTag,
    unit,
    unitSymbol,
    tenths,
    degrees,
    datePart,
    number: (value) => numbers({ maximumFractionDigits: 1 }).format(value),
    temperature: (value) => `${degrees(value)}\u00a0${unitSymbol}`,
    day: (date) => datePart(date, { weekday: 'short', day: 'numeric', month: 'short' }),
    date: (date) => datePart(date, { day: 'numeric', month: 'short', year: 'numeric' }),
    time: ({ startedAt, utcOffsetMin }) =>
      dates({ timeStyle: 'short' }).format(startedAt + utcOffsetMin * MINUTE_MS),
  };
});
