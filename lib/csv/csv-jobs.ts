import { create } from 'zustand';

import type { Problem } from '@/core/csv/columns';
import { pickFile } from '@/lib/files/pick-file';
import { attempt } from '@/lib/notices/notices';
import { activeProfileId } from '@/lib/profiles/active-profile';

import type { ImportReport } from './import-report';
import type { OnProgress } from './in-slices';

type CsvJobs = {
  running: { job: 'importing' | 'exporting'; share: number } | null;
  lastImport: { owner: number; outcome: ImportReport | Problem } | null;
};

/** Outside the screen, so that someone who leaves during a long import still gets its result. */
export const useCsvJobs = create<CsvJobs>(() => ({ running: null, lastImport: null }));

export function dismissImport(): void {
  useCsvJobs.setState({ lastImport: null });
}

async function run(
  job: 'importing' | 'exporting',
  work: (onProgress: OnProgress) => Promise<void>,
): Promise<void> {
  const onProgress: OnProgress = (share) => useCsvJobs.setState({ running: { job, share } });
  onProgress(0);
  try {
    await work(onProgress);
  } finally {
    useCsvJobs.setState({ running: null });
  }
}

export function startImport(): Promise<boolean> {
  return attempt(async () => {
    const owner = activeProfileId();
    const file = await pickFile();
    if (!file) return;
    dismissImport();
    await run('importing', async (onProgress) => {
      const { csvWork } = await import('./csv-work');
      const outcome = await csvWork.importCsv(file, owner, onProgress);
      useCsvJobs.setState({ lastImport: { owner, outcome } });
    });
  });
}

export function startExport(): Promise<boolean> {
  return attempt(() =>
    run('exporting', async (onProgress) =>
      (await import('./csv-work')).csvWork.exportCsv(onProgress),
    ),
  );
}
