/** Hears how much of the work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

const SLICE_LENGTH = 1000;

/** Lets the screen draw and answer touches. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function inSlices<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => Promise<void>,
  onProgress: OnProgress,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    await work(items.slice(start, start + SLICE_LENGTH));
    onProgress(Math.min(1, (start + SLICE_LENGTH) / items.length));
  }
}
