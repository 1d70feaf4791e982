import { deviceMoment, deviceOffsetAt, HOUR_MS, MINUTE_MS, type Moment } from '@/core/calendar';

type StartProblem = 'unreadable' | 'dateOrder' | 'clockRepeated' | 'clockSkipped';

const DATE = /(\d{1,4})([-./])(\d{1,2})\2(\d{1,4})/;
const TIME = /(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?\s*([ap]m)?/;
const ZONE = /(z|utc|gmt)?(?:([-+])(\d\d)(?::?([0-5]\d))?)?/;
const START = new RegExp(`^${DATE.source}(?:t|,?\\s+)${TIME.source}\\s*${ZONE.source}$`, 'i');

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

/** ISO 8601 in the session's own offset, which keeps its local day. */
export function writeStart({ startedAt, utcOffsetMin }: Moment): string {
  const wall = new Date(startedAt + utcOffsetMin * MINUTE_MS).toISOString();
  const minutes = Math.abs(utcOffsetMin);
  const offset = `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  return wall.replace(/(\.000)?Z$/, `${utcOffsetMin < 0 ? '-' : '+'}${offset}`);
}

/** Year, month and day, or `null` where the order cannot be told. */
function inOrder(first: string, mark: string, middle: string, last: string): string[] | null {
  if (first.length === 4) return [first, middle, last];
  if (last.length !== 4) return null;
  // Dates with dots put the day first wherever they are used.
  if (mark === '.' || Number(first) > 12 || Number(first) === Number(middle)) {
    return [last, middle, first];
  }
  return Number(middle) > 12 ? [last, first, middle] : null;
}

function hourOfDay(hour: number, half: string | undefined): number {
  if (!half) return hour;
  return hour > 12 ? NaN : (hour % 12) + (half.toLowerCase() === 'pm' ? 12 : 0);
}

/** When this phone's clocks showed a time, which around a clock change is never or twice. */
function onDeviceClock(wall: number): Moment | StartProblem {
  const offsets = new Set([-24, 24].map((hours) => deviceOffsetAt(wall + hours * HOUR_MS)));
  const [moment, second] = [...offsets]
    .map((utcOffsetMin) => ({ startedAt: wall - utcOffsetMin * MINUTE_MS, utcOffsetMin }))
    .filter(({ startedAt, utcOffsetMin }) => deviceOffsetAt(startedAt) === utcOffsetMin);
  return second ? 'clockRepeated' : (moment ?? 'clockSkipped');
}

export function readStart(text: string): Moment | StartProblem {
  const parts = START.exec(text);
  if (!parts) return 'unreadable';
  const [first = '', mark = '', middle = '', last = ''] = parts.slice(1, 5);
  const [hour, minute, second = '00', fraction = '', half] = parts.slice(5, 10);
  const [utc, sign, offsetHours, offsetMinutes = 0] = parts.slice(10);

  const date = inOrder(first, mark, middle, last)?.map(twoDigits).join('-');
  if (!date) return 'dateOrder';
  const time = `${twoDigits(hourOfDay(Number(hour), half))}:${minute}:${second}`;
  const iso = `${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
  const wall = Date.parse(iso);
  // Parsing alone would roll 30 February over into March.
  if (Number.isNaN(wall) || new Date(wall).toISOString() !== iso) return 'unreadable';

  if (sign) {
    const minutes = Number(offsetHours) * 60 + Number(offsetMinutes);
    const utcOffsetMin = sign === '-' ? 0 - minutes : minutes;
    return { startedAt: wall - utcOffsetMin * MINUTE_MS, utcOffsetMin };
  }
  // UTC says when it happened and not where, so the phone's zone gives the local day.
  return utc ? deviceMoment(wall) : onDeviceClock(wall);
}
