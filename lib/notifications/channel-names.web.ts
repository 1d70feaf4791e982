/** A browser has no channels. */
export function keepChannelNames(): () => void {
  return () => undefined;
}
