/** A browser is sent no notifications, so none arrives and none is tapped. */
export function watchNotifications(): () => void {
  return () => undefined;
}
