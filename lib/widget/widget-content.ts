import { accents, color, kindTone } from '@/constants/theme';
import { addDays, mondayOf, type LocalDate } from '@/core/calendar';
import { wholeMinutes } from '@/core/duration';
import type { Phase } from '@/core/sessions/session';
import { WEEKLY_TARGETS } from '@/core/streaks/streak';
import { t } from '@/lib/i18n/i18n';
import { welcomed } from '@/lib/onboarding';
import { readWeekSummary } from '@/lib/sessions/week-summary';
import { currentSettings } from '@/lib/settings/settings';

/** As in app.config.ts. */
export const WIDGET_NAME = 'Week';

export type WidgetBar = { label: string; figure: string; share: number; ink: string; tint: string };

/** Finished words and colours, since a widget is drawn outside the app. iOS can store no `null`. */
export type WidgetContent = {
  headline: string;
  caption: string;
  bars: WidgetBar[];
  look: { page: string; text: string; accent: string };
};

/** What the widget shows from the start of `day`, if nothing more is logged. */
export type WidgetEntry = { day: LocalDate; content: WidgetContent };

const look = { page: color.page, text: color.text, accent: accents.blue.solid };

function barOf(phase: Phase, seconds: number): WidgetBar {
  const target = WEEKLY_TARGETS[phase];
  return {
    label: t(`today.minutes.${phase}`),
    figure: t('today.outOf', { minutes: wholeMinutes(seconds), target }),
    share: Math.min(1, seconds / 60 / target),
    ink: kindTone[phase].solid,
    tint: kindTone[phase].tint,
  };
}

export async function readWidgetContent(day: LocalDate): Promise<WidgetContent> {
  if (!welcomed.get()) {
    return { headline: t('common.appName'), caption: t('device.widget.empty'), bars: [], look };
  }
  const { streak, week } = await readWeekSummary(currentSettings(), day);
  return {
    headline: String(streak.length),
    caption: t(`today.streak.${streak.unit}`, { count: streak.length }),
    bars: [barOf('cold', week.coldSec), barOf('heat', week.heatSec)],
    look,
  };
}

/** Today, and each later day on which the minutes start again or the streak can end. */
export async function readWidgetTimeline(today: LocalDate): Promise<WidgetEntry[]> {
  const nextMonday = addDays(mondayOf(today), 7);
  const lapses =
    currentSettings().streakMode === 'daily'
      ? [addDays(today, 1), addDays(today, 2)]
      : [addDays(nextMonday, 7)];
  const entries: WidgetEntry[] = [];
  // In turn, so that a save never queues behind all of them.
  for (const day of [...new Set([today, nextMonday, ...lapses])].sort()) {
    entries.push({ day, content: await readWidgetContent(day) });
  }
  return entries;
}
