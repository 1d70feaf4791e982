import { fixCueProblem, refreshCues, useCueProblems } from '@/lib/cues/readiness';
import { attempt } from '@/lib/notices/notices';
import { notifications } from '@/lib/notifications/notifications';

type Permission = { isBlocked: boolean; ask: () => Promise<void>; fix: () => Promise<void> };

/** Reminders need the same permission as cues, which is reread whenever the app comes back. */
export function usePermissionProblem(): Permission {
  const problem = useCueProblems().find(({ id }) => id === 'permission');
  return {
    isBlocked: problem !== undefined,
    async ask() {
      await attempt(notifications.requestPermission);
      await refreshCues();
    },
    fix: async () => problem && fixCueProblem(problem),
  };
}
