/** In a browser the Web Audio schedule sounds every cue, in front or not, so the app plays none. */
export async function playCue(): Promise<boolean> {
  return false;
}

export function stopCue(): void {}

export async function startLoop(): Promise<void> {}

export function stopLoop(): void {}
