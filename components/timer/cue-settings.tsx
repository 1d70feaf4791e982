export function CueSettings(): null {
  return null;
}
