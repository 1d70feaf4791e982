/** A value from a link as one segment of an API path, which cannot lead to another route. */
export function pathSegment(value = ''): string {
  return encodeURIComponent(value.replaceAll('.', '-') || '-');
}
