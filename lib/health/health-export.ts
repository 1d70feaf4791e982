import { followLog } from '@/lib/device/follow-log';
import { t } from '@/lib/i18n/i18n';
import { attempt, causeOf, showNotice } from '@/lib/notices/notices';
import { deviceValue } from '@/lib/storage/device-value';

import { enrolNewSessions, markExported, readDueExports, type DueExport } from './export-ledger';
import type { HealthStore } from './health-store';

export const exportsToHealth = deviceValue('healthExport', false);

/** Why the health store is behind. Saved, so that one problem is announced once. */
export const healthProblem = deviceValue<string | null>('healthProblem', null);

/** On demand, since its library is large and most launches do not need it. */
async function loadStore(): Promise<HealthStore> {
  return (await import('./system-health')).systemHealth;
}

export async function hasHealthStore(): Promise<boolean> {
  return (await loadStore()).isAvailable();
}

/** Stays off if the user does not allow writing. */
export async function switchHealthExport(wanted: boolean): Promise<void> {
  const isOn = wanted && (await (await loadStore()).askToWrite());
  await exportsToHealth.set(isOn, (tx) => enrolNewSessions(tx, isOn));
  await healthProblem.set(isOn === wanted ? null : t('device.health.refused'));
}

async function exportOne(store: HealthStore, due: DueExport): Promise<void> {
  const { id, session } = due;
  if (session) {
    await store.write({
      id,
      title: t(`sessions.activities.${session.activity}`),
      start: new Date(session.startedAt),
      end: new Date(session.startedAt + session.durationSec * 1000),
    });
  } else {
    await store.remove(id);
  }
  await markExported(due);
}

const failureText = (error: unknown): string =>
  t('device.health.failed', { cause: causeOf(error) });

/** Resolves to the problem, if any. What failed stays due, and holds up no other session. */
async function exportDue(): Promise<string | null> {
  const dueExports = await readDueExports();
  if (dueExports.length === 0) return null;
  const store = await loadStore();
  if (!(await store.mayWrite())) return t('device.health.refused');

  let problem: string | null = null;
  for (const due of dueExports) {
    await exportOne(store, due).catch((error: unknown) => (problem ??= failureText(error)));
  }
  return problem;
}

export function startHealthExport(): () => void {
  return followLog(async () => {
    if (!exportsToHealth.get()) return;
    const problem = await exportDue().catch(failureText);
    // Saving is itself a change to follow, so only a problem's start and end are saved.
    if (Boolean(problem) === Boolean(healthProblem.get())) return;
    if (problem) showNotice({ message: problem, failed: true });
    await attempt(() => healthProblem.set(problem));
  });
}
