export function RunBanner(): null {
  return null;
}
