const refreshers = new Set<() => Promise<void>>();

/** Counts a server read as in view until the returned function is called. */
export function registerRead(refresh: () => Promise<void>): () => void {
  refreshers.add(refresh);
  return () => refreshers.delete(refresh);
}

/** Repeats every server read in view. Other screens repeat theirs when they come back. */
export async function refreshOpenReads(): Promise<void> {
  await Promise.all([...refreshers].map((refresh) => refresh()));
}
