export function FinishedRunForm(): null {
  return null;
}
