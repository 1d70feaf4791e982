export const BADGE_GROUPS = ['sessions', 'coldMinutes', 'heatMinutes', 'weeks', 'days'] as const;

export type BadgeGroup = (typeof BADGE_GROUPS)[number];

/** Totals of the whole log. `weeks` and `days` are its longest streaks. */
export type Achievements = Record<BadgeGroup, number>;

export type Badge = { group: BadgeGroup; threshold: number; earned: boolean };

const THRESHOLDS: Record<BadgeGroup, number[]> = {
  sessions: [1, 3, 5, 10, 15, 25, 50, 75, 100, 150, 200, 250, 365, 500, 750, 1000],
  coldMinutes: [11, 30, 60, 120, 300, 600, 1000, 2000],
  heatMinutes: [57, 120, 300, 600, 1200, 3000, 6000, 10_000],
  weeks: [2, 3, 4, 8, 12, 26, 52, 78, 104],
  days: [3, 7, 14, 30, 60, 100],
};

export function badgesFor(achievements: Achievements): Badge[] {
  return BADGE_GROUPS.flatMap((group) =>
    THRESHOLDS[group].map((threshold) => ({
      group,
      threshold,
      earned: achievements[group] >= threshold,
    })),
  );
}
