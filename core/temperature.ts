import { parseDecimal, type Bounds } from './numbers';

/** Whole hundredths of a degree Celsius. In tenths, 40.0 °F would come back as 39.9. */
export type CentiCelsius = number;

export const UNITS = ['C', 'F'] as const;
export type Unit = (typeof UNITS)[number];

export const TEMPERATURE_BOUNDS = {
  waterTemp: { min: -200, max: 4_000 },
  airTemp: { min: -6_000, max: 6_000 },
  saunaTemp: { min: 4_000, max: 13_000 },
} as const satisfies Record<string, Bounds>;

export type TemperatureField = keyof typeof TEMPERATURE_BOUNDS;

export function fromDegrees(degrees: number, unit: Unit): CentiCelsius {
  const celsius = unit === 'C' ? degrees : (degrees - 32) / 1.8;
  return Math.round(celsius * 100) + 0;
}

/** Degrees in the given unit, to the tenth. */
export function toDegrees(temperature: CentiCelsius, unit: Unit): number {
  const tenths = unit === 'C' ? temperature / 10 : temperature * 0.18 + 320;
  return Math.round(tenths) / 10 + 0;
}

/** Reads typed degrees. Empty text is `null`, and unreadable text is `NaN`. */
export function parseTemperature(text: string, unit: Unit): CentiCelsius | null {
  const degrees = parseDecimal(text);
  return degrees === null ? null : fromDegrees(degrees, unit);
}
