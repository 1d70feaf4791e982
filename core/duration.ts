const CLOCK = /^(?:(\d+):(?=[0-5]\d:))?(\d+):([0-5]\d)$/;

/** Seconds as `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(totalSec: number): string {
  const whole = Math.floor(totalSec);
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${head}:${twoDigits(whole % 60)}`;
}

/** Reads `m:ss`, `h:mm:ss` or whole minutes as seconds. Anything else is `NaN`. */
export function parseDuration(text: string): number {
  const plain = text.trim();
  if (/^\d+$/.test(plain)) return Number(plain) * 60;
  const parts = CLOCK.exec(plain);
  if (!parts) return NaN;
  const [, hours = 0, minutes, seconds] = parts;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Minutes as the app shows them: seconds are summed first, then rounded down. */
export function wholeMinutes(totalSec: number): number {
  return Math.floor(totalSec / 60);
}
