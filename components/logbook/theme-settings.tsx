export function ThemeSettings(): null {
  return null;
}
