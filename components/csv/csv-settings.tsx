export function CsvSettings(): null {
  return null;
}
