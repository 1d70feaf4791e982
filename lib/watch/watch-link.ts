/** `noWatchApp`: the phone could receive, but no paired watch has an app that sends. */
export type WatchStatus = 'unavailable' | 'noWatchApp' | 'linked';

export type WatchLink = {
  status: () => Promise<WatchStatus>;
  /** Also hands over what arrived before listening began. Returns the function that stops it. */
  listen: (onMessages: (messages: unknown[]) => void) => () => void;
};

/** A link in memory, for tests and for a device that has none. */
export function createLocalWatchLink(
  status: WatchStatus,
): WatchLink & { send: (message: unknown) => void } {
  const queued: unknown[] = [];
  let listener: ((messages: unknown[]) => void) | undefined;
  const handOver = (): void => listener?.(queued.splice(0));
  return {
    status: async () => status,
    listen(onMessages) {
      listener = onMessages;
      handOver();
      return () => (listener = undefined);
    },
    send(message) {
      queued.push(message);
      handOver();
    },
  };
}
