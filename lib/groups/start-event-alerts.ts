export function startEventAlerts(): () => void {
  return () => undefined;
}
