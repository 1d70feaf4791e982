import type { Unit } from '@/core/temperature';

export const LANGUAGES = ['en', 'nb', 'sv', 'da', 'fi', 'de', 'es'] as const;
export const STREAK_MODES = ['weekly', 'daily'] as const;
export const THEME_COLORS = ['blue', 'teal', 'green', 'violet', 'rose'] as const;

export type Language = (typeof LANGUAGES)[number];
export type StreakMode = (typeof STREAK_MODES)[number];
export type ThemeColor = (typeof THEME_COLORS)[number];

/** Zero switches a rule off. */
export const WEEK_RULE_BOUNDS = {
  weekRuleMinSessions: { min: 0, max: 21 },
  weekRuleMinMinutes: { min: 0, max: 600 },
} as const;

/** What follows a person from phone to phone. */
export type Settings = {
  locale: Language;
  units: Unit;
  streakMode: StreakMode;
  weekRuleMinSessions: number;
  weekRuleMinMinutes: number;
  themeColor: ThemeColor | null;
  safetyAcknowledgedAt: number | null;
};

export const DEFAULT_SETTINGS: Settings = {
  locale: 'en',
  units: 'C',
  streakMode: 'weekly',
  weekRuleMinSessions: 1,
  weekRuleMinMinutes: 0,
  themeColor: null,
  safetyAcknowledgedAt: null,
};
