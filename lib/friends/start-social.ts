export function startSocial(): () => void {
  return () => undefined;
}
