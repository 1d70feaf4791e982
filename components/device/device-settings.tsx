export function DeviceSettings(): null {
  return null;
}
