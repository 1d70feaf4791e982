/** Rising line numbers as runs: 2, 3, 4, 7 gives `2–4` and `7`. */
export function lineRanges(lines: readonly number[]): string[] {
  const runs: { from: number; to: number }[] = [];
  for (const line of lines) {
    const run = runs[runs.length - 1];
    if (run?.to === line - 1) run.to = line;
    else runs.push({ from: line, to: line });
  }
  return runs.map(({ from, to }) => (from === to ? `${from}` : `${from}–${to}`));
}
