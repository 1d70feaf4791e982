/** A browser has no lock screen to draw on. */
export function startLockScreen(): () => void {
  return () => undefined;
}
