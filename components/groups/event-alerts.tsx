export function EventAlerts(): null {
  return null;
}
