/** A browser has no home screen to draw on. */
export function startWidget(): () => void {
  return () => undefined;
}
