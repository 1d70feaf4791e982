export function startDeviceLinks(): () => void {
  return () => undefined;
}
