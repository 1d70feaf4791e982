export function startRecordCards(): () => void {
  return () => undefined;
}
