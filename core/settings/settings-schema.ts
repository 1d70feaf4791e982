import { z } from 'zod';

import type { Bounds } from '@/core/numbers';
import { UNITS } from '@/core/temperature';

import { LANGUAGES, STREAK_MODES, THEME_COLORS, WEEK_RULE_BOUNDS, type Settings } from './settings';

const rule = ({ min, max }: Bounds): z.ZodInt => z.int().min(min).max(max);

export const settingsSchema: z.ZodType<Settings> = z.object({
  locale: z.enum(LANGUAGES),
  units: z.enum(UNITS),
  streakMode: z.enum(STREAK_MODES),
  weekRuleMinSessions: rule(WEEK_RULE_BOUNDS.weekRuleMinSessions),
  weekRuleMinMinutes: rule(WEEK_RULE_BOUNDS.weekRuleMinMinutes),
  themeColor: z.enum(THEME_COLORS).nullable(),
  safetyAcknowledgedAt: z.int().min(0).nullable(),
});
