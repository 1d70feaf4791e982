export function startAccount(): () => void {
  return () => undefined;
}
